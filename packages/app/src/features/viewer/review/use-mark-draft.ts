import type { Mark } from "@cropmark/contract/geometry/schemas";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DRAFT_KEY_PREFIX } from "@/features/offline/storage-keys";
import { useOwnerKey } from "@/features/offline/use-owner-key";

/** Stands in for the number that the server assigns. */
export const DRAFT_LABEL = "+";

/** A mark that has been drawn but not yet sent. The composer stores its text. */
export interface MarkDraft {
  mark: Mark;
  page: number;
  color: string;
  teamOnly: boolean;
}

export interface MarkDraftControls {
  draft: MarkDraft | null;
  setDraft: (draft: MarkDraft | null) => void;
}

/** Keeps one draft per person and version across reloads. Remount the caller for another version. */
export function useMarkDraft(versionId: string): MarkDraftControls {
  const ownerKey = useOwnerKey();
  const [store] = useState(() =>
    createStore(
      persist<{ draft: MarkDraft | null }>(() => ({ draft: null }), {
        name: `${DRAFT_KEY_PREFIX}${ownerKey}|mark:${versionId}`,
        storage: createJSONStorage(() => AsyncStorage),
      }),
    ),
  );

  function setDraft(draft: MarkDraft | null): void {
    store.setState({ draft });
    if (!draft) store.persist.clearStorage();
  }

  return { draft: useStore(store, (state) => state.draft), setDraft };
}
