import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { ChoiceRow, type ToggleProps } from "./choice-row";

export function Checkbox(props: ToggleProps): ReactNode {
  const indicator = (
    <View style={[styles.box, props.value && styles.checked]}>
      {props.value && <Icon icon={Check} size={14} color="onAccent" strokeWidth={3} />}
    </View>
  );
  return <ChoiceRow {...props} role="checkbox" indicator={indicator} />;
}

const styles = StyleSheet.create((theme) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: theme.radius.sm,
    borderColor: theme.colors.borderInput,
  },
  checked: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
}));
