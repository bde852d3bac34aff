import { Portal, PortalProvider } from "@gorhom/portal";
import { Fragment, type PropsWithChildren, type ReactNode, useId, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ModalStackContext } from "./modal-stack";

/**
 * Hosts the sheets, menus and tooltips of its subtree. Their content sees the React context of the
 * nearest OverlayProvider, so mount another one below any provider that an overlay needs.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <ModalStackContext value={{ modalIds, setModalIds }}>
      <View style={styles.fill}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={modalIds.length > 0 ? "no-hide-descendants" : "auto"}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </ModalStackContext>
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
