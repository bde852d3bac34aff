import type { Placement } from "@floating-ui/react-native";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { Fragment, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { Popover } from "./popover";

export interface MenuItem {
  /** Required when two items can have the same label. */
  key?: string;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Content in place of `icon`, such as a thumbnail. */
  leading?: ReactNode;
  onSelect: () => void;
  /** Set it on every item of a single choice. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Draws a separator above the item. */
  startsGroup?: boolean;
}

export interface MenuTriggerProps {
  onPress: () => void;
  "aria-haspopup": "menu";
  "aria-expanded": boolean;
}

interface MenuProps {
  /** The name of the menu and of its default trigger, and the sheet's title on phones. */
  label: string;
  items: readonly MenuItem[];
  /** The icon of the default trigger. */
  icon?: LucideIcon;
  /** Renders a custom trigger, which must receive `props`. */
  renderTrigger?: (props: MenuTriggerProps) => ReactNode;
  placement?: Placement;
}

export function Menu({
  label,
  items,
  icon = Ellipsis,
  renderTrigger,
  placement = "bottom-end",
}: MenuProps): ReactNode {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const triggerProps: MenuTriggerProps = {
    onPress: () => setIsOpen(true),
    "aria-haspopup": "menu",
    "aria-expanded": isOpen,
  };

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onSelect();
  }

  return (
    <View ref={anchorRef} collapsable={false} style={styles.anchor}>
      {renderTrigger ? (
        renderTrigger(triggerProps)
      ) : (
        <IconButton {...triggerProps} icon={icon} label={label} />
      )}
      <Popover
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        anchorRef={anchorRef}
        placement={placement}
      >
        <View role="menu" aria-label={label} style={styles.menu}>
          {items.map((item, index) => (
            <Fragment key={item.key ?? item.label}>
              {item.startsGroup && index > 0 && <View role="separator" style={styles.separator} />}
              <MenuRow item={item} onPress={() => selectItem(item)} />
            </Fragment>
          ))}
        </View>
      </Popover>
    </View>
  );
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactNode {
  return (
    <Touchable
      role="menuitem"
      aria-current={item.checked ? "true" : undefined}

      disabled={item.disabled}
      onPress={onPress}
      style={styles.row}
    >
      {item.leading}
      {item.icon && <Icon icon={item.icon} color={item.destructive ? "danger" : "muted"} />}
      <View style={styles.text}>
        <Text color={item.destructive ? "danger" : "default"} numberOfLines={2}>
          {item.label}
        </Text>
        {item.description ? (
          <Text variant="caption" color="muted">
            {item.description}
          </Text>
        ) : null}
      </View>
      {item.checked && <Icon icon={Check} color="accent" strokeWidth={2.4} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { maxWidth: "100%" },
  menu: { padding: theme.spacing[1] },
  separator: {
    height: 1,
    marginVertical: theme.spacing[1],
    marginHorizontal: -theme.spacing[1],
    backgroundColor: theme.colors.border,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: { xs: theme.spacing[3], md: theme.spacing[2] },
    minHeight: theme.sizes.control,
    paddingHorizontal: { xs: theme.spacing[3], md: theme.spacing[2] },
    paddingVertical: theme.spacing[1.5],
    borderRadius: theme.radius.sm,
  },
  text: { flexShrink: 1, maxWidth: { xs: "100%", md: 320 }, marginRight: "auto" },
}));
