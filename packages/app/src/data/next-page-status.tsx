import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/status/spinner";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/features/offline/use-is-online";
import { getErrorMessage } from "./error-messages";

interface NextPageStatusProps {
  error: Error | null;
  onRetry: () => void;
}

/** The footer of a list that has another page. */
export function NextPageStatus({ error, onRetry }: NextPageStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !error) return <Spinner fill />;
  return (
    <View style={styles.error}>
      <Text variant="small" color="muted" align="center">
        {error ? getErrorMessage(error) : t("errors.noConnection")}
      </Text>
      <Button label={t("common.retry")} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  error: { alignItems: "center", gap: theme.spacing[2], padding: theme.spacing[4] },
}));
