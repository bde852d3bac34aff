import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Spinner } from "@/components/ui/status/spinner";
import type { PreviewLoad } from "./use-preview-load";

/** Covers a canvas while its preview is loading or has failed, so that neither looks like a blank page. */
export function PreviewStatus({ previewLoad }: { previewLoad: PreviewLoad }): ReactNode {
  const { t } = useTranslation();
  if (previewLoad.status === "loaded") return null;
  if (previewLoad.status === "loading") {
    return (
      <View pointerEvents="none" style={styles.cover}>
        <Spinner fill size="large" />
      </View>
    );
  }
  return (
    <View role="alert" style={[styles.cover, styles.failure]}>
      <EmptyState
        icon={ImageOff}
        title={t("canvas.loadFailed.title")}
        message={t("canvas.loadFailed.message")}
        action={<Button label={t("common.retry")} onPress={previewLoad.retry} />}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: { position: "absolute", inset: 0 },
  failure: { backgroundColor: theme.colors.surface },
}));
