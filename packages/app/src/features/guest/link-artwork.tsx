import type { LinkPreview } from "@cropmark/contract/sharing/schemas";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getContainScale } from "@/features/canvas/camera/camera-layout";
import { MeasuredView } from "@/features/canvas/measured-view";
import { BACKDROP_COLORS } from "@/features/canvas/page/backdrops";

/** The proof's first page. Showing it here loads it for the Viewer while the guest types. */
export function LinkArtwork({ preview }: { preview: LinkPreview }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = preview.previewSize;
  const backgroundColor = BACKDROP_COLORS[preview.backdrop ?? "light"];
  return (
    <View style={styles.surround}>
      <MeasuredView>
        {(frame) => {
          const scale = getContainScale(preview.previewSize, frame);
          return (
            <View style={styles.centered}>
              <Image
                source={preview.previewUrl}
                accessible
                accessibilityLabel={t("guest.entry.preview")}
                loading="eager"
                style={{ width: width * scale, height: height * scale, backgroundColor }}
              />
            </View>
          );
        }}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surround: {
    flex: 1,
    padding: { xs: theme.spacing[4], lg: theme.spacing[16] },
    backgroundColor: theme.colors.canvas,
  },
  centered: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
}));
