import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ChoiceRow, type ToggleProps } from "./choice-row";

/** A labelled row with a switch at its end. */
export function Switch(props: ToggleProps): ReactNode {
  const indicator = (
    <View style={styles.track(props.value)}>
      <View style={styles.thumb(props.value)} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" indicator={indicator} />;
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    width: 40,
    padding: 2,
    borderRadius: theme.radius.full,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.borderInput,
  }),
  thumb: (isOn: boolean) => ({
    width: 20,
    height: 20,
    marginLeft: isOn ? 16 : 0,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.onAccent,
    _web: { transition: "margin-left 120ms ease-out" },
  }),
}));
