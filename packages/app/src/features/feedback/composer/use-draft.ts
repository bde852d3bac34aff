import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { DRAFT_KEY_PREFIX } from "@/features/offline/storage-keys";
import { useOwnerKey } from "@/features/offline/use-owner-key";

export interface Draft {
  text: string;
  /** The people whom the author picked for the mentions in `text`. */
  chosenIds: string[];
}

interface DraftControls {
  draft: Draft;
  saveDraft: (draft: Draft) => void;
}

export const EMPTY_DRAFT: Draft = { text: "", chosenIds: [] };

/** Keeps unsent text under `draftKey` across reloads. Remount the caller when the key changes. */
export function useDraft(draftKey: string, initialDraft: Draft = EMPTY_DRAFT): DraftControls {
  const storageKey = `${DRAFT_KEY_PREFIX}${useOwnerKey()}|${draftKey}`;
  const [draft, setDraft] = useState<Draft>();

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const json = await AsyncStorage.getItem(storageKey);
      if (json) setDraft((typedDraft) => typedDraft ?? JSON.parse(json));
    }
    void restoreDraft();
  }, [storageKey]);

  function saveDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    // When the storage is full, the text is still on screen and can be sent.
    void Promise.allSettled([
      nextDraft.text
        ? AsyncStorage.setItem(storageKey, JSON.stringify(nextDraft))
        : AsyncStorage.removeItem(storageKey),
    ]);
  }

  return { draft: draft ?? initialDraft, saveDraft };
}
