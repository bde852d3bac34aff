import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { hideToast, useToastStore } from "@/components/ui/overlays/toast";
import { Text } from "@/components/ui/text";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar, a composer, a toolbar or the button of a form. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    if (!toast) return undefined;
    const isLong = toast.tone === "danger" || toast.action !== undefined;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  // The live region stays mounted, because screen readers announce only changes inside one.
  return (
    <View aria-live="polite" pointerEvents="box-none" style={styles.region(keyboardHeight)}>
      {toast && (
        <View
          role={toast.tone === "danger" ? "alert" : "status"}
          pointerEvents={toast.action ? "auto" : "none"}
          style={styles.toast}
        >
          {toast.tone === "success" && <Icon icon={CircleCheck} color="success" />}
          {toast.tone === "danger" && <Icon icon={CircleAlert} color="danger" />}
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button variant="link" label={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  region: (keyboardHeight: number) => ({
    position: "absolute",
    bottom: Math.max(keyboardHeight, runtime.insets.bottom) + BOTTOM_OFFSET,
    left: theme.spacing[4],
    right: theme.spacing[4],
    alignItems: "center",
  }),
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    maxWidth: { xs: "100%", md: theme.sizes.dialog },
    paddingHorizontal: theme.spacing[4],
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surfaceOverlay,
    boxShadow: theme.shadows.overlay,
  },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: theme.spacing[3] },
}));
