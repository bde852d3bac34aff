import type { MentionCandidate } from "@cropmark/contract/feedback/schemas";
import { type ReactNode, useRef } from "react";
import { type TextInput, type TextInputKeyPressEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextField } from "@/components/ui/forms/text-field";
import { hasFinePointer } from "@/device/pointer";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { ComposerFooter, MentionButton, SendButton } from "./composer-actions";
import { MentionOptions, MentionQuestion } from "./mention-options";
import { type ComposerOptions, useComposer } from "./use-composer";
import { useMentionPicker } from "./use-mention-picker";

/** Browsers report this key code while an input method is composing text. */
const COMPOSITION_KEY_CODE = 229;
const ARROW_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface ComposerProps extends ComposerOptions {
  /** The input's accessible name. */
  label: string;
  placeholder?: string;
  /** Gives a taller input above a row of buttons, instead of one line with a send icon. */
  submitLabel?: string;
  /** Shows the team-only switch beside `submitLabel`. Its value follows `threadKind`. */
  onTeamOnlyChange?: (teamOnly: boolean) => void;
  autoFocus?: boolean;
}

/** The one input for annotations, replies, Discussion messages and edits. */
export function Composer(props: ComposerProps): ReactNode {
  return <DraftEditor key={props.draftKey} {...props} />;
}

function DraftEditor(props: ComposerProps): ReactNode {
  const { label, placeholder, submitLabel, threadKind, autoFocus, onCancel } = props;
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(props);
  const { draft, status, candidates } = composer;
  const error = status.kind === "editing" ? status.error : undefined;
  useDismissKey(composer.cancelDraft, onCancel !== undefined);
  const picker = useMentionPicker({
    draft,
    candidates,
    threadKind,
    onChange: composer.changeDraft,
  });
  const submitProps = {
    isSubmitting: status.kind === "submitting",
    onSubmit: composer.submitDraft,
  };

  function insertMention(person: MentionCandidate): void {
    inputRef.current?.focus();
    picker.insertMention(person);
  }

  function insertMentionSign(): void {
    inputRef.current?.focus();
    picker.insertMentionSign();
  }

  function findKeyAction(event: Partial<KeyboardEvent>): (() => void) | undefined {
    if (event.isComposing || event.keyCode === COMPOSITION_KEY_CODE || event.shiftKey)
      return undefined;
    if (event.key === "Enter" && (event.metaKey || event.ctrlKey)) return composer.submitDraft;
    // On a touch keyboard, Enter is the only way to start a new line.
    if (!hasFinePointer) return undefined;
    const person = picker.activeSuggestion;
    if (!person) return event.key === "Enter" ? composer.submitDraft : undefined;
    if (event.key === "Enter" || event.key === "Tab") return () => insertMention(person);
    const step = ARROW_STEPS[event.key ?? ""];
    return step ? () => picker.moveActiveSuggestion(step) : undefined;
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const runAction = findKeyAction(event.nativeEvent);
    if (!runAction) return;
    event.preventDefault();
    runAction();
  }

  return (
    <View style={styles.composer}>
      {status.kind === "asking" && (
        <View style={styles.panel}>
          <MentionQuestion
            text={draft.text}
            match={status.match}
            threadKind={threadKind}
            onAnswer={composer.answerQuestion}
          />
        </View>
      )}
      {status.kind === "editing" && picker.activeSuggestion && (
        <View style={styles.panel}>
          <MentionOptions
            people={picker.suggestions}
            activePerson={hasFinePointer ? picker.activeSuggestion : undefined}
            onSelect={insertMention}
          />
        </View>
      )}
      <View style={styles.inputRow(error !== undefined)}>
        <View style={styles.field}>
          <TextField
            {...picker.inputProps}
            ref={inputRef}
            label={label}
            hideLabel
            placeholder={placeholder}
            multiline
            autoFocus={autoFocus}
            error={error}
            onKeyPress={handleKeyPress}
            trailing={<MentionButton onPress={insertMentionSign} />}
            style={styles.input(submitLabel !== undefined)}
          />
        </View>
        {!submitLabel && <SendButton {...submitProps} hasText={draft.text.trim() !== ""} />}
      </View>
      {submitLabel && (
        <ComposerFooter
          {...submitProps}
          submitLabel={submitLabel}
          teamOnly={threadKind === "teamOnly"}
          onTeamOnlyChange={props.onTeamOnlyChange}
          onCancel={onCancel && composer.cancelDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { gap: theme.spacing[2] },
  // In the layout flow, because Android drops touches outside a parent's bounds.
  panel: {
    padding: theme.spacing[1],
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceOverlay,
    boxShadow: theme.shadows.raised,
  },
  inputRow: (hasError: boolean) => ({
    flexDirection: "row",
    alignItems: hasError ? "flex-start" : "flex-end",
    gap: theme.spacing[2],
  }),
  field: { flex: 1 },
  input: (isTall: boolean) => ({
    minHeight: isTall ? 64 : 0,
    maxHeight: 160,
    _web: { fieldSizing: "content" },
  }),
}));
