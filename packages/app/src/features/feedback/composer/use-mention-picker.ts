import {
  canSeeThread,
  suggestMentions,
  type ThreadKind,
} from "@cropmark/contract/feedback/mentions";
import type { MentionCandidate } from "@cropmark/contract/feedback/schemas";
import { useState } from "react";
import type { TextInputProps } from "react-native";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import type { Draft } from "./use-draft";

/** As many rows as fit above a phone's keyboard. Typing narrows the list. */
const MAX_SUGGESTION_COUNT = 4;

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
  inputProps: Pick<TextInputProps, "value" | "selection" | "onChangeText" | "onSelectionChange">;
}

/** Tracks the caret, and suggests people for the `@name` before it. */
export function useMentionPicker(options: MentionPickerOptions): MentionPicker {
  const { draft, candidates, threadKind, onChange } = options;
  const { text, chosenIds } = draft;
  // Measured from the end, because typing leaves that distance unchanged, and platforms report
  // the text and the selection in different orders.
  const [caret, setCaret] = useState({ trailingLength: 0, isControlled: false });
  const [activeIndex, setActiveIndex] = useState(0);
  const [isDismissed, setIsDismissed] = useState(true);

  const caretIndex = Math.max(0, text.length - caret.trailingLength);
  const match = isDismissed ? undefined : suggestMentions(text, caretIndex, candidates);
  const suggestions = match?.people.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  useDismissKey(() => setIsDismissed(true), match !== undefined);

  function changeText(nextDraft: Draft, isCaretControlled: boolean): void {
    onChange(nextDraft);
    setCaret((current) => ({ ...current, isControlled: isCaretControlled }));
    setActiveIndex(0);
    setIsDismissed(false);
  }

  function spliceText(start: number, insertion: string): string {
    return text.slice(0, start) + insertion + text.slice(caretIndex);
  }

  return {
    suggestions,
    activeSuggestion: suggestions.at(activeIndex % suggestions.length),
    moveActiveSuggestion: (step) => setActiveIndex(activeIndex + step),
    insertMention(person) {
      if (!match) return;
      // Someone who cannot see the thread is confirmed on sending instead.
      const pickedIds = canSeeThread(person, threadKind) ? [person.id] : [];
      const nextText = spliceText(match.start, `@${person.name} `);
      changeText({ text: nextText, chosenIds: [...chosenIds, ...pickedIds] }, true);
      setIsDismissed(true);
    },
    insertMentionSign() {
      const sign = /\S/.test(text.charAt(caretIndex - 1)) ? " @" : "@";
      changeText({ text: spliceText(caretIndex, sign), chosenIds }, true);
    },
    inputProps: {
      value: text,
      selection: caret.isControlled ? { start: caretIndex, end: caretIndex } : undefined,
      onChangeText: (nextText) => changeText({ text: nextText, chosenIds }, false),
      onSelectionChange: ({ nativeEvent: { selection } }) =>
        setCaret({ trailingLength: Math.max(0, text.length - selection.end), isControlled: false }),
    },
  };
}
