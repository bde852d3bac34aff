import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { Redirect, useGlobalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Screen } from "@/components/ui/layout/screen";
import { Spinner } from "@/components/ui/status/spinner";
import { hasErrorCode } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryError, QueryState } from "@/data/query-state";
import { EntryScreen } from "./entry-screen";
import { InactiveLinkScreen } from "./inactive-link-screen";
import { type OpenedLink, useEnterLink } from "./use-enter-link";

/** Entering uses nothing up, so it is harmless when a mail scanner runs this. */
function PersonalEntry(props: OpenedLink): ReactNode {
  const { linkToken: token } = props;
  const { mutate: enterLink, error } = useEnterLink(props);
  useEffect(() => enterLink({ body: { token } }), [enterLink, token]);
  return (
    <Screen>
      {error ? (
        <QueryError error={error} onRetry={() => enterLink({ body: { token } })} />
      ) : (
        <Spinner fill />
      )}
    </Screen>
  );
}

function MemberRedirect({ link: { projectId, firstVersionId } }: OpenedLink): ReactNode {
  const versionId = useGlobalSearchParams<{ version?: string }>().version ?? firstVersionId;
  return (
    <Redirect
      href={versionId ? getViewerPath(projectId, { versionId }) : getProjectPath({ projectId })}
    />
  );
}

const ENTRY_BY_LINK_KIND = { shared: EntryScreen, personal: PersonalEntry, member: MemberRedirect };

/** What a link shows on a device that has not entered it yet. */
export function LinkGate({ linkToken }: { linkToken: string }): ReactNode {
  const query = useApiQuery("getReviewLink", { params: { token: linkToken } });
  const link = query.data;
  if (link?.state === "inactive" || hasErrorCode(query.error, "not_found")) {
    return <InactiveLinkScreen linkToken={linkToken} />;
  }
  if (!link) {
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const Entry = ENTRY_BY_LINK_KIND[link.kind];
  return <Entry linkToken={linkToken} link={link} />;
}
