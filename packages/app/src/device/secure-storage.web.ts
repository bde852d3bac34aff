import type { StateStorage } from "zustand/middleware";

export const secureStorage: StateStorage = localStorage;

/** Calls `onChange` when another tab writes `key` or clears the storage. */
export function watchSecureStorage(key: string, onChange: () => void): void {
  window.addEventListener("storage", (event) => {
    if (event.key === key || event.key === null) onChange();
  });
}
