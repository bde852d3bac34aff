import type { RouteInput } from "@cropmark/client/route-types";
import type { Decision } from "@cropmark/contract/approvals/schemas";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useApiMutation } from "@/data/use-api-mutation";
import { playHaptic } from "@/device/haptics";
import { useOutbox } from "@/features/offline/use-outbox";
import { getReviewKeys } from "../review-keys";

export type DecisionBody = RouteInput<"createDecisionBatch">["body"];

/** Sends queued comments first, so that the team never gets a decision without its reasons. */
export function useDecision(projectId: string): UseMutationResult<Decision[], Error, DecisionBody> {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const createDecisions = useApiMutation("createDecisionBatch");

  async function sendDecision(body: DecisionBody): Promise<Decision[]> {
    await outbox.flush();
    const { items } = await createDecisions.mutateAsync({ params: { id: projectId }, body });
    return items;
  }

  async function refetchReview(): Promise<void> {
    const queryKeys = getReviewKeys(projectId);
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  return useMutation({
    mutationFn: sendDecision,
    // Awaited, so that the confirmation never states the status from before the decision.
    onSuccess: () => refetchReview().then(() => playHaptic("success")),
    // A refusal can mean that this device has missed an upload.
    onError: () => void refetchReview(),
  });
}
