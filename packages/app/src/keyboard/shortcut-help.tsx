import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { Section } from "@/components/ui/layout/section";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Text } from "@/components/ui/text";
import { KeyCap } from "./key-cap";
import type { Shortcut } from "./shortcut";
import { getActiveShortcutGroups, useShortcuts } from "./use-shortcuts";

interface HelpEntry extends Shortcut {
  groupTitle: string;
}

const useHelpStore = create<{ isOpen: boolean; entries: HelpEntry[] }>(() => ({
  isOpen: false,
  entries: [],
}));

/** Lists the shortcuts of the focused screen and the shell. */
export function openShortcutHelp(): void {
  const entries = getActiveShortcutGroups()
    .flatMap(({ title, shortcuts }) =>
      shortcuts.map((shortcut) => ({ ...shortcut, groupTitle: title })),
    )
    .filter((entry) => entry.description);
  useHelpStore.setState({ isOpen: true, entries });
}

export function ShortcutHelp(): ReactNode {
  const { t } = useTranslation();
  const { isOpen, entries } = useHelpStore();
  useShortcuts(t("shell.shortcuts.general"), [
    { keys: "?", description: t("shell.shortcuts.show"), run: openShortcutHelp },
  ]);
  const groupTitles = [...new Set(entries.map((entry) => entry.groupTitle))];
  return (
    <Sheet
      open={isOpen}
      onClose={() => useHelpStore.setState({ isOpen: false })}
      title={t("shell.shortcuts.title")}
    >
      <View style={styles.groups}>
        {groupTitles.map((title) => (
          <Section key={title} title={title}>
            {entries
              .filter((entry) => entry.groupTitle === title)
              .map((entry) => (
                <ShortcutRow key={entry.description} shortcut={entry} />
              ))}
          </Section>
        ))}
      </View>
    </Sheet>
  );
}

function ShortcutRow({ shortcut }: { shortcut: Shortcut }): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.description}>{shortcut.description}</Text>
      {[shortcut.keys].flat().map((keys) => (
        <KeyCap key={keys} keys={keys} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  groups: { gap: theme.spacing[6] },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1] },
  description: { flex: 1 },
}));
