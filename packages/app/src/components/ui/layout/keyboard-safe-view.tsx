import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

// A Reanimated view takes a plain style, not a themed one.
const fillStyle = { flex: 1 };

/** Fills its parent, minus the part that the on-screen keyboard covers. */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      pointerEvents="box-none"
      style={fillStyle}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
