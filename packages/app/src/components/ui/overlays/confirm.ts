import { t } from "i18next";
import { create } from "zustand";

interface ConfirmOptions {
  title: string;
  message?: string;
  /** A verb that names the action, such as "Delete stage". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  /** Retained after the answer, so that the sheet keeps its text while it closes. */
  options: ConfirmOptions | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmStore = create<ConfirmState>(() => ({ options: null, resolve: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().resolve?.(isConfirmed);
  useConfirmStore.setState({ resolve: null });
}

/** Shows a confirmation. Resolves to false when it is cancelled, dismissed or superseded. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ options, resolve }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    destructive: true,
  });
}
