import { useDebouncedValue } from "@/data/use-debounced-value";

const DEBOUNCE_MS = 150;

/** The trimmed `text` once typing pauses. Clearing the text takes effect at once. */
export function useSearchTerm(text: string | undefined): string | undefined {
  const term = text?.trim() || undefined;
  const debouncedTerm = useDebouncedValue(term, DEBOUNCE_MS);
  return term && debouncedTerm;
}
