import type { Page } from "@cropmark/contract/files/schemas";
import type { ApiError } from "@cropmark/contract/http/errors";
import type { LinkPreview } from "@cropmark/contract/sharing/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { OverlayProvider } from "@/components/ui/overlays/overlay-provider";
import { DataProvider } from "@/data/providers/data-provider";
import { getQueryKey } from "@/data/queries";
import { eraseGuestCache } from "@/features/offline/cache/persist-cache";
import { OfflineFrame } from "@/features/offline/offline-frame";
import { deleteGuestSession, GuestSessionContext, type StoredGuestSession } from "./guest-sessions";
import { InactiveLinkScreen } from "./inactive-link-screen";

/** Points the Viewer at the URL under which page 1 is already in the image cache. */
function PreviewReuse({ preview }: { preview: LinkPreview }): null {
  const queryClient = useQueryClient();
  useEffect(() => {
    const { versionId, pressView, previewUrl } = preview;
    queryClient.setQueryDefaults(getQueryKey("getPage", { params: { id: versionId, page: 1 } }), {
      select: (page: Page) => (page.pressView === pressView ? { ...page, previewUrl } : page),
    });
  }, [queryClient, preview]);
  return null;
}

interface GuestScopeProps {
  session: StoredGuestSession;
  children: ReactNode;
}

/** Runs `children` as the guest, until the link ends. Key it by the session's token. */
export function GuestScope({ session, children }: GuestScopeProps): ReactNode {
  const { token, linkToken, permission, guest, preview } = session;
  const [isLinkActive, setIsLinkActive] = useState(true);
  // DataProvider starts a new cache and socket whenever either of these changes.
  const [connection] = useState(() => ({
    credentials: { getToken: () => token },
    onRefusal({ code }: ApiError): void {
      if (code === "unauthenticated") deleteGuestSession(linkToken);
      if (code === "link_inactive") {
        // The session is kept, because restoring an archived project revives it.
        setIsLinkActive(false);
        eraseGuestCache();
      }
    },
  }));

  return (
    <GuestSessionContext value={session}>
      <DataProvider
        {...connection}
        identity={{ kind: "guest", id: guest.id, name: guest.name, linkToken, permission }}
      >
        {preview && <PreviewReuse preview={preview} />}
        <OverlayProvider>
          <OfflineFrame>
            {isLinkActive ? children : <InactiveLinkScreen linkToken={linkToken} />}
          </OfflineFrame>
        </OverlayProvider>
      </DataProvider>
    </GuestSessionContext>
  );
}
