import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { CommandDialog } from "./command-dialog";

const usePaletteStore = create(() => ({ isOpen: false }));

export function openCommandPalette(): void {
  usePaletteStore.setState({ isOpen: true });
}

function closeCommandPalette(): void {
  usePaletteStore.setState({ isOpen: false });
}

export function CommandPalette({ workspaceId }: { workspaceId: string }): ReactNode {
  const { t } = useTranslation();
  const isOpen = usePaletteStore((state) => state.isOpen);
  useShortcuts(t("shell.shortcuts.general"), [
    {
      keys: "mod+k",
      description: t("commandPalette.title"),
      run: isOpen ? closeCommandPalette : openCommandPalette,
      whileTyping: true,
      inModal: isOpen,
    },
  ]);
  return isOpen && <CommandDialog workspaceId={workspaceId} onClose={closeCommandPalette} />;
}
