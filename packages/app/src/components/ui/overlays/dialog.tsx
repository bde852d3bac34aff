import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { KeyboardSafeView } from "../layout/keyboard-safe-view";
import { ModalLayer } from "./modal-layer";
import { Overlay } from "./overlay-provider";
import type { SheetFrameProps } from "./sheet-parts";

interface DialogProps extends SheetFrameProps {
  maxWidth?: number;
  alignTop?: boolean;
}

export function Dialog({
  open,
  label,
  onDismiss,
  header,
  footer,
  children,
  maxWidth,
  alignTop,
}: DialogProps): ReactNode {
  if (!open) return null;
  return (
    <Overlay>
      <ModalLayer label={label} onDismiss={onDismiss} style={styles.backdrop}>
        <KeyboardSafeView>
          <View pointerEvents="box-none" style={[styles.viewport, alignTop && styles.alignTop]}>
            <View style={styles.dialog(maxWidth)}>
              {header}
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                {children}
              </ScrollView>
              {footer}
            </View>
          </View>
        </KeyboardSafeView>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  backdrop: { backgroundColor: theme.colors.backdrop },
  viewport: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginTop: runtime.insets.top,
    padding: theme.spacing[6],
  },
  alignTop: { justifyContent: "flex-start", paddingTop: theme.spacing[16] },
  dialog: (maxWidth?: number) => ({
    width: "100%",
    maxWidth: maxWidth ?? theme.sizes.dialog,
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceOverlay,
    boxShadow: theme.shadows.overlay,
  }),
}));
