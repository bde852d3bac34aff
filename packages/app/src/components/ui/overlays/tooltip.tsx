import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasFinePointer } from "@/device/pointer";
import { formatKeys } from "@/keyboard/format-keys";
import { Text } from "../text";
import type { TouchableProps } from "../touchable";
import { type AnchorProps, FloatingView } from "./floating-view";
import { Overlay } from "./overlay-provider";

const HOVER_DELAY_MS = 500;

interface TooltipBinding {
  anchorProps: Pick<TouchableProps, "ref" | "onHoverIn" | "onHoverOut" | "onPressIn">;
  tooltip: ReactNode;
}

/** Spread `anchorProps` on a Touchable and render `tooltip` to show `label` on mouse hover. */
export function useTooltip(label: string, shortcut?: string): TooltipBinding {
  const anchorRef = useRef<View>(null);
  const [isHovered, setIsHovered] = useState(false);
  const text = shortcut ? `${label} (${formatKeys(shortcut)})` : label;
  return {
    anchorProps: {
      ref: anchorRef,
      onHoverIn: () => setIsHovered(hasFinePointer),
      onHoverOut: () => setIsHovered(false),
      onPressIn: () => setIsHovered(false),
    },
    tooltip: isHovered && <Tooltip anchorRef={anchorRef} text={text} />,
  };
}

function Tooltip({ anchorRef, text }: AnchorProps & { text: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), HOVER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Overlay>
      <FloatingView aria-hidden anchorRef={anchorRef} placement="bottom" pointerEvents="none">
        <View style={styles.bubble}>
          <Text variant="caption" color="inverse" numberOfLines={1}>
            {text}
          </Text>
        </View>
      </FloatingView>
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    alignSelf: "center",
    maxWidth: 320,
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.text,
  },
}));
