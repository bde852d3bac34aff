import { StyleSheet } from "react-native-unistyles";

/** The box that text fields, selects and date fields share. */
export const inputStyles = StyleSheet.create((theme) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: theme.sizes.control,
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.borderInput,
    backgroundColor: theme.colors.background,
  },
  focused: {
    borderColor: theme.colors.accentText,
    outlineColor: theme.colors.accentText,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
  disabled: { opacity: theme.disabledOpacity },
  value: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.spacing[3] },
  // The negative margin lets a full-height button overlap the border instead of growing the box.
  trailingButton: { flexDirection: "row", alignItems: "center", margin: -1 },
  trailingIcon: { paddingRight: theme.spacing[3] },
}));
