import { Portal, PortalProvider } from "@gorhom/portal";
import { Fragment, type PropsWithChildren, type ReactNode, useId } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/**
 * Hosts the sheets, menus and tooltips of its subtree. Their content sees the React context of the
 * nearest OverlayProvider, so mount another one below any provider that an overlay needs.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.host}>
      <PortalProvider>{children}</PortalProvider>
    </View>
  );
}

/** Renders `children` above the screen, in the nearest OverlayProvider. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  // The host renders its portals as an array. Without a key, closing one would remount the others.
  return (
    <Portal name={id}>
      <Fragment key={id}>{children}</Fragment>
    </Portal>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
