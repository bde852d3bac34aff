import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayoutSize } from "@/styles/use-layout-size";
import { FormActions } from "../forms/form-actions";
import { BottomSheetFrame } from "./bottom-sheet-frame";
import { confirmDiscard } from "./confirm";
import { Dialog } from "./dialog";
import { SheetHeader } from "./sheet-parts";
import { useCloseOnBlur } from "./use-close-on-blur";

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Replaces the title row, and stays fixed while the content scrolls. */
  header?: ReactNode;
  /** Buttons below the scrolling content, with the main action last. */
  footer?: ReactNode;
  /** Why the footer's action failed. */
  errorMessage?: string;
  /** Asks for confirmation before a dismissal discards the user's input. */
  hasUnsavedChanges?: boolean;
  /** Set to false for rows that span the full width. */
  padded?: boolean;
  /** For content whose height keeps changing: full height on phones, top-aligned as a dialog. */
  tall?: boolean;
  /** The dialog's maximum width. */
  maxWidth?: number;
  children?: ReactNode;
}

/** A modal task: a bottom sheet on phones and a dialog otherwise. Content mounts on each opening. */
export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  header,
  footer,
  errorMessage,
  hasUnsavedChanges = false,
  padded = true,
  tall,
  maxWidth,
  children,
}: SheetProps): ReactNode {
  const isPhone = useLayoutSize() === "phone";
  useCloseOnBlur(open, onClose);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  const frameProps = {
    open,
    label: title,
    onDismiss: requestClose,
    header: header ?? <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />,
    footer: (
      <FormActions pinned errorMessage={errorMessage}>
        {footer}
      </FormActions>
    ),
    children: <View style={padded ? styles.padded : styles.unpadded}>{children}</View>,
  };
  return isPhone ? (
    <BottomSheetFrame {...frameProps} swipeToClose={!hasUnsavedChanges} fullHeight={tall} />
  ) : (
    <Dialog {...frameProps} maxWidth={maxWidth} alignTop={tall} />
  );
}

const styles = StyleSheet.create((theme) => ({
  padded: {
    gap: theme.spacing[4],
    paddingTop: theme.spacing[2],
    paddingBottom: { xs: theme.spacing[4], md: theme.spacing[6] },
    paddingHorizontal: { xs: theme.spacing[4], md: theme.spacing[6] },
  },
  unpadded: { paddingBottom: theme.spacing[2] },
}));
