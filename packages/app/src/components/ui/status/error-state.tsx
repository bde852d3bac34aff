import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../button";
import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  icon = CircleAlert,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  const retryButton = onRetry && <Button label={t("common.retry")} onPress={() => onRetry()} />;
  return (
    <View role="alert" style={styles.container}>
      <EmptyState icon={icon} title={title} message={message} action={retryButton} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
