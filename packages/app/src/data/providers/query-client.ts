import { ConnectionError } from "@cropmark/client/errors";
import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A refusal would only repeat, and after a 20 s timeout the user gets a retry button.
      queries: {
        retry: (failureCount, error) => failureCount < 1 && error instanceof ConnectionError,
      },
      // An offline write fails at once instead of pausing, so that its screen can say so.
      mutations: { networkMode: "always" },
    },
  });
}
