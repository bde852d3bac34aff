import { Image } from "expo-image";
import FileImage from "lucide-react-native/icons/file-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";

interface ThumbnailProps {
  url: string | null;
  /** The side of a square thumbnail. Without it, the thumbnail fills its parent. */
  size?: number;
  /** Shown without a `url`. Defaults to a file icon. */
  placeholder?: ReactNode;
}

/** The whole page, never cropped, on neutral grey. Decorative: name the file beside it. */
export function Thumbnail({ url, size, placeholder }: ThumbnailProps): ReactNode {
  const imageStyle = { position: "absolute", inset: size ? 4 : 16 } as const;
  return (
    <View aria-hidden style={[styles.frame, size ? styles.square(size) : styles.fill]}>
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit="contain"
          accessibilityLabel=""
          draggable={false}
          style={imageStyle}
        />
      ) : (
        (placeholder ?? <Icon icon={FileImage} size={20} />)
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { alignItems: "center", justifyContent: "center", backgroundColor: theme.colors.border },
  square: (size: number) => ({ width: size, height: size, borderRadius: theme.radius.sm }),
  fill: { flex: 1 },
}));
