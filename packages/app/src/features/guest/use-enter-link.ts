import type { ActiveLink } from "@cropmark/contract/sharing/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useServerUrl } from "@/data/server-url";
import { useApiMutation } from "@/data/use-api-mutation";
import { saveGuestSession } from "./guest-sessions";

export interface OpenedLink {
  linkToken: string;
  link: ActiveLink;
}

export function useEnterLink({
  linkToken,
  link,
}: OpenedLink): ReturnType<typeof useApiMutation<"enterAsGuest">> {
  const queryClient = useQueryClient();
  const serverUrl = useServerUrl();
  const isPersonalLink = link.kind !== "shared";
  return useApiMutation("enterAsGuest", {
    onSuccess: (session) =>
      saveGuestSession({ ...session, serverUrl, linkToken, isPersonalLink, preview: link.preview }),
    onError(error) {
      if (hasErrorCode(error, "link_inactive")) {
        void queryClient.invalidateQueries({ queryKey: getRouteKey("getReviewLink") });
      }
    },
  });
}
