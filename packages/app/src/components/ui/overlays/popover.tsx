import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayoutSize } from "@/styles/use-layout-size";
import { type AnchorProps, FloatingView } from "./floating-view";
import { ModalLayer } from "./modal-layer";
import { Overlay } from "./overlay-provider";
import { Sheet } from "./sheet";
import { useCloseOnBlur } from "./use-close-on-blur";

interface PopoverProps extends AnchorProps {
  open: boolean;
  onClose: () => void;
  /** The accessible name, and the sheet's title on phones. */
  title: string;
  children: ReactNode;
}

/** A panel beside `anchorRef` on wide screens, and a bottom sheet on phones. */
export function Popover({
  open,
  onClose,
  title,
  anchorRef,
  placement,
  children,
}: PopoverProps): ReactNode {
  const isPhone = useLayoutSize() === "phone";
  useCloseOnBlur(open && !isPhone, onClose);
  if (isPhone) {
    return (
      <Sheet open={open} onClose={onClose} title={title} padded={false}>
        {children}
      </Sheet>
    );
  }
  if (!open) return null;
  return (
    <Overlay>
      <ModalLayer label={title} onDismiss={onClose}>
        <FloatingView anchorRef={anchorRef} placement={placement}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.panel}
          >
            {children}
          </ScrollView>
        </FloatingView>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panel: {
    minWidth: 200,
    maxWidth: theme.sizes.content,
    maxHeight: Math.min(480, runtime.screen.height - theme.spacing[8]),
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surfaceOverlay,
    boxShadow: theme.shadows.overlay,
  },
}));
