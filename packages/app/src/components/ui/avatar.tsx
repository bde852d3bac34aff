import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./text";

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word) ?? []);
  return [initials[0], initials.slice(1).at(-1)].join("").toUpperCase();
}

/** Decorative: show the person's name beside it. */
export function Avatar({ name, imageUrl, size = 28 }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={styles.circle(size)}>
      <Text
        variant="caption"
        weight="semibold"
        allowFontScaling={false}
        style={styles.initials(size)}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image source={imageUrl} accessibilityLabel="" style={StyleSheet.absoluteFillObject} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.pressed,
  }),
  initials: (size: number) => ({ fontSize: Math.round(size * 0.39), lineHeight: size }),
}));
