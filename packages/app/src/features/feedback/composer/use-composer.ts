import {
  filterMentionable,
  hasMentionSign,
  type MentionMatch,
  resolveMentions,
  type ThreadKind,
} from "@cropmark/contract/feedback/mentions";
import {
  type MentionCandidate,
  type MessageInput,
  messageInputSchema,
} from "@cropmark/contract/feedback/schemas";
import { sortBy } from "es-toolkit/array";
import { useState } from "react";
import { confirmDiscard } from "@/components/ui/overlays/confirm";
import { useIdentity } from "@/data/data-context";
import { getErrorMessage } from "@/data/error-messages";
import { useWholeList } from "@/data/queries";
import { useIsOnline } from "@/features/offline/use-is-online";
import { type Draft, EMPTY_DRAFT, useDraft } from "./use-draft";

export interface ComposerOptions {
  projectId: string;
  /** Decides who can be mentioned. */
  threadKind: ThreadKind;
  /** Identifies the stored draft, such as `reply:<thread id>`. */
  draftKey: string;
  initialDraft?: Draft;
  /** The draft is cleared when this resolves, and kept beside the error when it rejects. */
  onSubmit: (input: MessageInput) => Promise<unknown>;
  /** Called after the draft is discarded, with a confirmation if it had changes. */
  onCancel?: () => void;
}

type ComposerStatus =
  | { kind: "editing"; error?: string }
  /** `skippedStarts` holds the `start` of each name that the author chose to leave as text. */
  | { kind: "asking"; match: MentionMatch; skippedStarts: number[] }
  | { kind: "submitting" };

interface ComposerControls {
  draft: Draft;
  status: ComposerStatus;
  /** The people whom the picker offers: members first, and never the author. */
  candidates: MentionCandidate[];
  changeDraft: (draft: Draft) => void;
  submitDraft: () => void;
  cancelDraft: () => Promise<void>;
  /** Settles the name being asked about, with nobody when `person` is undefined, and resubmits. */
  answerQuestion: (person?: MentionCandidate) => void;
}

export function useComposer(options: ComposerOptions): ComposerControls {
  const {
    projectId,
    threadKind,
    draftKey,
    initialDraft = EMPTY_DRAFT,
    onSubmit,
    onCancel,
  } = options;
  const { draft, saveDraft } = useDraft(draftKey, initialDraft);
  const [status, setStatus] = useState<ComposerStatus>({ kind: "editing" });
  const candidateQuery = useWholeList("listMentionCandidates", { params: { id: projectId } });
  const isOnline = useIsOnline();
  const authorId = useIdentity().id;
  const others = candidateQuery.data?.filter(({ id }) => id !== authorId) ?? [];

  function changeDraft(nextDraft: Draft): void {
    saveDraft(nextDraft);
    setStatus({ kind: "editing" });
  }

  async function loadCandidates(body: string): Promise<MentionCandidate[] | undefined> {
    if (candidateQuery.data || !isOnline || !hasMentionSign(body)) return candidateQuery.data;
    return (await candidateQuery.refetch({ cancelRefetch: false })).data;
  }

  async function submitMessage({ text, chosenIds }: Draft, skippedStarts: number[]): Promise<void> {
    const { data: body, error } = messageInputSchema.shape.body.safeParse(text);
    if (error) return setStatus({ kind: "editing", error: error.issues[0]?.message });

    setStatus({ kind: "submitting" });
    const candidates = await loadCandidates(body);
    // Without candidates, as when offline, the server resolves the unambiguous names.
    const mentions =
      candidates && resolveMentions({ body: text, candidates, threadKind, chosenIds });
    const match = mentions?.unresolved.find(({ start }) => !skippedStarts.includes(start));
    if (match) return setStatus({ kind: "asking", match, skippedStarts });

    await onSubmit({ body, mentions: mentions?.ids }).then(
      () => changeDraft(EMPTY_DRAFT),
      (cause: unknown) => setStatus({ kind: "editing", error: getErrorMessage(cause) }),
    );
  }

  return {
    draft,
    status,
    candidates: sortBy(filterMentionable(others, threadKind), ["kind"]),
    changeDraft(nextDraft) {
      // Text typed during a submission would be cleared with the draft.
      if (status.kind !== "submitting") changeDraft(nextDraft);
    },
    submitDraft() {
      if (status.kind !== "submitting") void submitMessage(draft, []);
    },
    async cancelDraft() {
      if (draft.text.trim() !== initialDraft.text && !(await confirmDiscard())) return;
      changeDraft(EMPTY_DRAFT);
      onCancel?.();
    },
    answerQuestion(person) {
      if (status.kind !== "asking") return;
      if (person) {
        const nextDraft = { ...draft, chosenIds: [...draft.chosenIds, person.id] };
        saveDraft(nextDraft);
        void submitMessage(nextDraft, status.skippedStarts);
      } else {
        void submitMessage(draft, [...status.skippedStarts, status.match.start]);
      }
    },
  };
}
