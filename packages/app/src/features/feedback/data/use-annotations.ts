import type { RouteInput } from "@cropmark/client/route-types";
import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Version } from "@cropmark/contract/files/schemas";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { createId } from "@/data/create-id";
import { showErrorToast } from "@/data/error-messages";
import { useWholeList } from "@/data/queries";
import { useApiMutation } from "@/data/use-api-mutation";
import { useOutbox, useOutboxItems } from "@/features/offline/use-outbox";
import { hasMessage, storeAnnotation } from "./feedback-cache";
import { createPendingMessage, type LocalAnnotation, useOwnAuthor } from "./pending-messages";

interface Annotations {
  /** Oldest first, with deleted and pending ones. Holds only pending ones until `query` loads. */
  annotations: LocalAnnotation[];
  query: UseQueryResult<Annotation[]>;
}

export function useAnnotations(version: Pick<Version, "id" | "projectId">): Annotations {
  const { id: versionId, projectId } = version;
  // Realtime events keep the list current, and it may hold thousands of annotations.
  const options = { refetchOnWindowFocus: false };
  const query = useWholeList("listAnnotations", { params: { id: versionId } }, options);
  const outboxItems = useOutboxItems("createAnnotation");
  const author = useOwnAuthor();
  const stored = query.data;

  const annotations = useMemo(() => {
    const merged: LocalAnnotation[] = [...(stored ?? [])];
    for (const item of outboxItems) {
      if (item.input.params.id !== versionId || hasMessage(merged, item.id)) continue;
      const teamOnly = item.input.body.teamOnly ?? false;
      // The server assigns the real number, which differs if someone else annotates first.
      const number = merged.filter((other) => other.teamOnly === teamOnly).length + 1;
      merged.push({
        ...item.input.body,
        ...createPendingMessage(item, { author, projectId }),
        versionId,
        teamOnly,
        number,
        label: formatAnnotationLabel({ number, teamOnly }),
        resolved: false,
        resolvedByName: null,
      });
    }
    return merged;
  }, [stored, outboxItems, versionId, projectId, author]);

  return { annotations, query };
}

type NewAnnotation = RouteInput<"createAnnotation">["body"];

/** Returns a function that queues an annotation and resolves to its id. */
export function useCreateAnnotation(versionId: string): (body: NewAnnotation) => Promise<string> {
  const outbox = useOutbox();
  return async function createAnnotation(body) {
    const id = createId();
    const input = { params: { id: versionId }, body };
    await outbox.enqueue({ id, route: "createAnnotation", input, text: body.body });
    return id;
  };
}

interface ResolveAction {
  toggleResolved: (annotation: Pick<Annotation, "id" | "resolved">) => void;
  isSaving: boolean;
}

export function useResolveAnnotation(): ResolveAction {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useApiMutation("updateAnnotation", {
    onSuccess: (annotation) => storeAnnotation(queryClient, annotation),
    onError: showErrorToast,
  });
  return {
    toggleResolved: ({ id, resolved }) => mutate({ params: { id }, body: { resolved: !resolved } }),
    isSaving: isPending,
  };
}
