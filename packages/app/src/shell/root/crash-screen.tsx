import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorState } from "@/components/ui/status/error-state";

/** The error boundary's fallback. It uses no provider, because the root layout may have thrown. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="main" style={styles.screen}>
      <ErrorState
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        onRetry={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
}));
