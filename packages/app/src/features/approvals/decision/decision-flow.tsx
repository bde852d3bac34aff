import type { DecisionKind, DecisionSummary } from "@cropmark/contract/approvals/schemas";
import type { Asset, Version } from "@cropmark/contract/files/schemas";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { type SheetState, useSheet } from "@/components/ui/forms/form-sheet";
import { Banner } from "@/components/ui/status/banner";
import { useIdentity } from "@/data/data-context";
import { getErrorMessage, hasErrorCode } from "@/data/error-messages";
import { EMPTY_DRAFT, useDraft } from "@/features/feedback/composer/use-draft";
import { ConfirmAddressSheet } from "@/features/guest/confirm-address-sheet";
import { DecisionSheet } from "./decision-sheet";
import { FileList } from "./file-list";
import {
  findDecision,
  findReplacedAsset,
  getDefaultSelection,
  listSelectedAssets,
} from "./file-selection";
import { NewVersionSheet } from "./new-version-sheet";
import { type Receipt, ReceiptSheet } from "./receipt-sheet";
import { type DecisionBody, useDecision } from "./use-decision";

interface DecisionFlowProps extends SheetState {
  project: ProjectSummary;
  assets: Asset[];
  summary: DecisionSummary;
  shownVersion: Version;
  hasUnpostedComment: boolean;
  onOpenVersion: (versionId: string) => void;
}

/** Leads from the Decision sheet, by way of a code if need be, to a receipt or a newer version. */
export function DecisionFlow(props: DecisionFlowProps): ReactNode {
  const { project, assets, summary, shownVersion, open, onClose } = props;
  const { t } = useTranslation();
  const review = { assets, ownDecisions: summary.ownDecisions };
  const [selection, setSelection] = useState(() => getDefaultSelection(shownVersion, review));
  const [receipt, setReceipt] = useState<Receipt>();
  const { draft, saveDraft } = useDraft(`decision:${project.id}`);
  const isGuest = useIdentity().kind === "guest";
  const codeSheet = useSheet();
  const { mutate, variables: sentBody, isPending, error } = useDecision(project.id);
  const selectedAssets = listSelectedAssets(selection, assets);
  const replacedAsset = receipt || isPending ? undefined : findReplacedAsset(selection, assets);

  function sendDecision(body: DecisionBody): void {
    setReceipt(undefined);
    mutate(body, {
      onSuccess([decision]) {
        setReceipt(decision && { decision, assets: selectedAssets });
        saveDraft(EMPTY_DRAFT);
      },
      onError(refusal) {
        if (hasErrorCode(refusal, "confirmation_required")) codeSheet.show();
      },
    });
  }

  function decideOnSelection(kind: DecisionKind): void {
    const versionIds = selectedAssets.map((asset) => asset.currentVersionId);
    sendDecision({ kind, versionIds, note: draft.text });
  }

  function restartDecision(nextAssets: Asset[]): void {
    setSelection(nextAssets.map((asset) => asset.currentVersion));
    setReceipt(undefined);
  }

  function openVersion(versionId: string): void {
    onClose();
    if (versionId !== shownVersion.id) props.onOpenVersion(versionId);
  }

  const isInFront = open && !codeSheet.state.open;
  return (
    <>
      <DecisionSheet
        open={isInFront && !receipt && !replacedAsset}
        onClose={onClose}
        selectedFileCount={selectedAssets.length}
        replacesDecision={selection.some(({ id }) => findDecision(summary.ownDecisions, id))}
        note={draft.text}
        onNoteChange={(text) => saveDraft({ ...draft, text })}
        pendingKind={isPending ? sentBody.kind : undefined}
        errorMessage={error ? getErrorMessage(error) : undefined}
        onDecide={decideOnSelection}
      >
        {props.hasUnpostedComment && (
          <Banner
            tone="warning"
            message={t("approvals.sheet.unpostedComment")}
            action={
              <Button variant="link" label={t("approvals.sheet.finishComment")} onPress={onClose} />
            }
          />
        )}
        <FileList
          assets={assets}
          summary={summary}
          selection={selection}
          onSelectionChange={setSelection}
          onOpenVersion={openVersion}
        />
      </DecisionSheet>
      {isGuest && sentBody && (
        <ConfirmAddressSheet
          key={codeSheet.key}
          {...codeSheet.state}
          decisionKind={sentBody.kind}
          onConfirmed={() => sendDecision(sentBody)}
        />
      )}
      {replacedAsset && (
        <NewVersionSheet
          open={isInFront}
          onClose={() => openVersion(replacedAsset.currentVersionId)}
          asset={replacedAsset}
          wasDecisionRefused={hasErrorCode(error, "version_outdated")}
        />
      )}
      {receipt && (
        <ReceiptSheet
          {...review}
          open={isInFront}
          onClose={onClose}
          receipt={receipt}
          project={project}
          onOpenVersion={openVersion}
          onDecideAgain={restartDecision}
          onConfirmAddress={codeSheet.show}
        />
      )}
    </>
  );
}
