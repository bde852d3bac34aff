import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";
import type { Shortcut } from "./shortcut";

export interface ShortcutGroup {
  title: string;
  shortcuts: readonly Shortcut[];
}

const groupReaders = new Set<() => ShortcutGroup | null>();

/** Returns the groups of the shell and the focused screen, most recently mounted first. */
export function getActiveShortcutGroups(): ShortcutGroup[] {
  return [...groupReaders].flatMap((readGroup) => readGroup() ?? []).toReversed();
}

/** Registers `shortcuts` while the calling screen is focused. `title` heads them in the help. */
export function useShortcuts(title: string, shortcuts: readonly Shortcut[]): void {
  const navigation = use(NavigationContext);
  const getGroup = useEffectEvent(() =>
    navigation?.isFocused() === false ? null : { title, shortcuts },
  );
  useEffect(() => {
    const readGroup = (): ShortcutGroup | null => getGroup();
    groupReaders.add(readGroup);
    return () => void groupReaders.delete(readGroup);
  }, []);
}
