import {
  canSeeThread,
  suggestMentions,
  type ThreadKind,
} from "@cropmark/contract/feedback/mentions";
import type { MentionCandidate } from "@cropmark/contract/feedback/schemas";
import { useState } from "react";
import type { TextFieldProps } from "@/components/ui/forms/text-field";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import type { Draft } from "./use-draft";

const MAX_SUGGESTION_COUNT = 30;

interface MentionPickerOptions {
  draft: Draft;
  candidates: MentionCandidate[];
  threadKind: ThreadKind;
  onChange: (draft: Draft) => void;
}

interface MentionPicker {
  suggestions: MentionCandidate[];
  activeSuggestion: MentionCandidate | undefined;
  moveActiveSuggestion: (step: number) => void;
  insertMention: (person: MentionCandidate) => void;
  insertMentionSign: () => void;
  inputProps: Pick<TextFieldProps, "value" | "selection" | "onChangeText" | "onSelectionChange">;
}

/** Tracks the caret, and suggests people for the `@name` before it. */
export function useMentionPicker(options: MentionPickerOptions): MentionPicker {
  const { draft, candidates, threadKind, onChange } = options;
  const { text, chosenIds } = draft;
  // The input owns its selection, except directly after an insertion.
  const [caret, setCaret] = useState({ index: Infinity, isControlled: text !== "" });
  const [activeIndex, setActiveIndex] = useState(0);
  const [isDismissed, setIsDismissed] = useState(true);

  const caretIndex = Math.min(caret.index, text.length);
  const match = isDismissed ? undefined : suggestMentions(text, caretIndex, candidates);
  const suggestions = match?.people.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  useDismissKey(() => setIsDismissed(true), match !== undefined);

  function changeText(nextText: string, pickedIds: string[] = []): void {
    onChange({ text: nextText, chosenIds: nextText ? [...chosenIds, ...pickedIds] : [] });
    setActiveIndex(0);
    setIsDismissed(false);
  }

  function replaceBeforeCaret(leadingText: string, pickedIds?: string[]): void {
    changeText(leadingText + text.slice(caretIndex), pickedIds);
    setCaret({ index: leadingText.length, isControlled: true });
  }

  return {
    suggestions,
    activeSuggestion: suggestions.at(activeIndex % suggestions.length),
    moveActiveSuggestion: (step) => setActiveIndex(activeIndex + step),
    insertMention(person) {
      if (!match) return;
      // Someone who cannot see the thread is confirmed on sending instead.
      const pickedIds = canSeeThread(person, threadKind) ? [person.id] : [];
      replaceBeforeCaret(`${text.slice(0, match.start)}@${person.name} `, pickedIds);
      setIsDismissed(true);
    },
    insertMentionSign() {
      const leadingText = text.slice(0, caretIndex);
      replaceBeforeCaret(leadingText + (/\S$/.test(leadingText) ? " @" : "@"));
    },
    inputProps: {
      value: text,
      selection: caret.isControlled ? { start: caretIndex, end: caretIndex } : undefined,
      onChangeText(nextText) {
        changeText(nextText);
        setCaret(({ index }) => ({ index, isControlled: false }));
      },
      onSelectionChange: ({ nativeEvent }) =>
        setCaret({ index: nativeEvent.selection.end, isControlled: false }),
    },
  };
}
