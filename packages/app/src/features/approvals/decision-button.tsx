import type { Asset, Version } from "@cropmark/contract/files/schemas";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Sheet } from "@/components/ui/overlays/sheet";
import { StatusChip } from "@/components/ui/status/status-chip";
import { useIdentity } from "@/data/data-context";
import { useApiQuery, useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { DecisionFlow } from "./decision/decision-flow";
import { findDecision } from "./decision/file-selection";
import { DecisionsOverview } from "./decisions-overview";

interface DecisionButtonProps {
  project: ProjectSummary;
  asset: Asset;
  /** The version on screen, which need not be the current one. */
  version: Version;
  hasUnpostedComment: boolean;
  onOpenVersion: (versionId: string) => void;
}

function DecideButton(props: DecisionButtonProps): ReactNode {
  const { project, version, hasUnpostedComment, onOpenVersion } = props;
  const { t } = useTranslation();
  const input = { params: { id: project.id } };
  const assets = useWholeList("listAssets", input);
  const summary = useApiQuery("getDecisionSummary", input);
  const sheet = useSheet();
  const ownDecision = findDecision(summary.data?.ownDecisions ?? [], version.id);

  function openSheet(): void {
    // Marks do not invalidate the summary, because only the sheet shows their count.
    void summary.refetch();
    sheet.show();
  }

  return (
    <>
      <Button
        label={t(`approvals.button.${ownDecision?.kind ?? "undecided"}`)}
        variant={ownDecision ? "secondary" : "primary"}
        aria-haspopup="dialog"
        onPress={openSheet}
      />
      {assets.data && summary.data ? (
        <DecisionFlow
          key={sheet.key}
          {...sheet.state}
          project={project}
          assets={assets.data.filter((asset) => asset.withdrawnAt === null)}
          summary={summary.data}
          shownVersion={version}
          hasUnpostedComment={hasUnpostedComment}
          onOpenVersion={onOpenVersion}
        />
      ) : (
        <Sheet {...sheet.state} title={t("approvals.sheet.title")}>
          <QueryState<unknown> query={summary.data ? assets : summary}>{() => null}</QueryState>
        </Sheet>
      )}
    </>
  );
}

/** The Viewer's main action, or the file's status for someone who cannot decide. */
export function DecisionButton(props: DecisionButtonProps): ReactNode {
  const { project, asset, version } = props;
  const identity = useIdentity();
  if (project.status === "archived") return <StatusChip status="archived" />;
  if (asset.withdrawnAt !== null) return null;
  if (identity.kind === "guest" && identity.permission === "view") {
    return version.id === asset.currentVersionId && <DecisionsOverview asset={asset} />;
  }
  return <DecideButton {...props} />;
}
