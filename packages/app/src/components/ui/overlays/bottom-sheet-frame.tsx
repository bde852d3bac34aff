import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { hasFinePointer } from "@/device/pointer";
import { useThemeColors } from "@/styles/use-theme-colors";
import { KeyboardSafeView } from "../layout/keyboard-safe-view";
import { useBottomInset } from "../layout/use-bottom-inset";
import { ModalLayer } from "./modal-layer";
import { Overlay } from "./overlay-provider";
import type { SheetFrameProps } from "./sheet-parts";
import { usePresence } from "./use-presence";

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const HANDLE_HEIGHT = 16;
/** Only a vertical drag moves the sheet, or Android would never scroll a horizontal list in it. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

interface BottomSheetFrameProps extends SheetFrameProps {
  swipeToClose: boolean;
  fullHeight?: boolean;
}

export function BottomSheetFrame(props: BottomSheetFrameProps): ReactNode {
  const presenceKey = usePresence(props.open, ANIMATION.duration);
  if (presenceKey === null) return null;
  return (
    <Overlay key={presenceKey}>
      <SlidingSheet {...props} />
    </Overlay>
  );
}

function SlidingSheet({
  open,
  label,
  onDismiss,
  header,
  footer,
  children,
  swipeToClose,
  fullHeight,
}: BottomSheetFrameProps): ReactNode {
  const colors = useThemeColors();
  const bottomInset = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  // The library's dynamic sizing measures only the scroll view, not the fixed header and footer.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight;

  useEffect(() => {
    if (!open) sheetRef.current?.forceClose();
  }, [open]);

  return (
    <ModalLayer label={label} onDismiss={onDismiss} active={open}>
      <Animated.View
        pointerEvents="none"
        style={[StyleSheet.absoluteFillObject, { backgroundColor: colors.backdrop }, backdropStyle]}
      />
      <KeyboardSafeView>
        <View pointerEvents="box-none" style={styles.viewport}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION}
            snapPoints={[fullHeight ? "100%" : Math.ceil(height)]}
            enableDynamicSizing={false}
            // An attached sheet hides its overflow, which a browser scrolls to reach a focused input.
            detached
            enableOverDrag={false}
            activeOffsetY={DRAG_ACTIVATION_OFFSETS}
            enablePanDownToClose={swipeToClose}
            // With a mouse, dragging over the content selects text.
            enableContentPanningGesture={!hasFinePointer}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={open ? onDismiss : undefined}
          >
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
              {header}
            </View>
            <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <View onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
                {children}
              </View>
            </BottomSheetScrollView>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer(bottomInset)}
            >
              {footer}
            </View>
          </BottomSheet>
        </View>
      </KeyboardSafeView>
    </ModalLayer>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  viewport: { flex: 1, marginTop: runtime.insets.top + theme.spacing[1.5] },
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: theme.radius.xl,
    borderTopRightRadius: theme.radius.xl,
    backgroundColor: theme.colors.surfaceOverlay,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grabber: {
    width: 36,
    height: 4,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.borderStrong,
  },
  footer: (paddingBottom: number) => ({ paddingBottom }),
}));
