// Android ignores `aria-modal`, so the views under a modal layer must hide themselves from TalkBack.
import { createContext, type Dispatch, type SetStateAction, useEffect, useId } from "react";
import { useRequiredContext } from "@/components/use-required-context";

interface ModalStack {
  /** The ids of one OverlayProvider's active modal layers, topmost last. */
  modalIds: string[];
  setModalIds: Dispatch<SetStateAction<string[]>>;
}

export const ModalStackContext = createContext<ModalStack | null>(null);

/** Keeps the calling layer on the stack while `isActive`, and reports whether another covers it. */
export function useModalStackEntry(isActive: boolean): { isCovered: boolean } {
  const id = useId();
  const { modalIds, setModalIds } = useRequiredContext(ModalStackContext, "OverlayProvider");

  useEffect(() => {
    if (!isActive) return undefined;
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [isActive, id, setModalIds]);

  return { isCovered: modalIds.slice(0, -1).includes(id) };
}
