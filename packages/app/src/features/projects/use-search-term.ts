import { useEffect, useState } from "react";

const DEBOUNCE_MS = 150;

/** The trimmed `text` once typing pauses. Clearing the text takes effect at once. */
export function useSearchTerm(text: string | undefined): string | undefined {
  const term = text?.trim() || undefined;
  const [debouncedTerm, setDebouncedTerm] = useState(term);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTerm(term), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [term]);
  return term && debouncedTerm;
}
