import { isTransientError } from "@cropmark/client/errors";
import type { RouteInput, RouteOutput } from "@cropmark/client/route-types";
import type { RouteName } from "@cropmark/contract/route-table";
import {
  hashKey,
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useRef } from "react";
import { createId } from "./create-id";
import { useApi } from "./data-context";

interface ApiMutationOptions<Name extends RouteName, Snapshot> extends Omit<
  UseMutationOptions<RouteOutput<Name>, Error, RouteInput<Name>, Snapshot>,
  "mutationFn"
> {
  /** Refetched after success, so that the change shows even when the socket is down. */
  invalidates?: QueryKey[];
  timeoutMs?: number;
}

/** A write. Repeating the same input after a transient failure reuses its Idempotency-Key. */
export function useApiMutation<Name extends RouteName, Snapshot = unknown>(
  name: Name,
  { invalidates = [], timeoutMs, ...options }: ApiMutationOptions<Name, Snapshot> = {},
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>, Snapshot> {
  const api = useApi();
  const queryClient = useQueryClient();
  const failedWrite = useRef<{ inputHash: string; idempotencyKey: string } | null>(null);

  async function sendWrite(input: RouteInput<Name>): Promise<RouteOutput<Name>> {
    const inputHash = hashKey([input]);
    const idempotencyKey =
      failedWrite.current?.inputHash === inputHash
        ? failedWrite.current.idempotencyKey
        : createId();
    failedWrite.current = null;

    try {
      const output = await api.call(name, input, { idempotencyKey, timeoutMs });
      invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
      return output;
    } catch (error) {
      if (isTransientError(error)) failedWrite.current = { inputHash, idempotencyKey };
      throw error;
    }
  }

  return useMutation({ mutationKey: [name], mutationFn: sendWrite, ...options });
}
