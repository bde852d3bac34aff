import type { Decision } from "@cropmark/contract/approvals/schemas";
import type { Asset, Version } from "@cropmark/contract/files/schemas";

/** Holds versions rather than files, so that an upload cannot change what a decision covers. */
export type Selection = Pick<Version, "id" | "assetId">[];

interface ReviewState {
  assets: Asset[];
  ownDecisions: Decision[];
}

export function findDecision(decisions: Decision[], versionId: string): Decision | undefined {
  return decisions.find((decision) => decision.versionId === versionId);
}

export function listUndecidedAssets({ assets, ownDecisions }: ReviewState): Asset[] {
  return assets.filter((asset) => !findDecision(ownDecisions, asset.currentVersionId));
}

export function listAssetsWithOwnRequest({ assets, ownDecisions }: ReviewState): Asset[] {
  return assets.filter(
    (asset) => findDecision(ownDecisions, asset.currentVersionId)?.kind === "changes_requested",
  );
}

export function listDecidableVersions(assets: Asset[]): Version[] {
  return assets
    .map((asset) => asset.currentVersion)
    .filter((version) => version.renderState !== "pending");
}

/**
 * Every file that awaits a decision, or only the file on screen when it already has one. An earlier
 * decision on another file is therefore never replaced by default, and no default leaves out the
 * file on screen while it covers others.
 */
export function getDefaultSelection(shownVersion: Version, review: ReviewState): Selection {
  if (shownVersion.renderState === "pending") return [];
  const undecidedAssets = listUndecidedAssets(review);
  const isShownUndecided = undecidedAssets.some(
    (asset) => asset.currentVersionId === shownVersion.id,
  );
  return isShownUndecided ? listDecidableVersions(undecidedAssets) : [shownVersion];
}

/** The first file whose selected version is no longer its current one. */
export function findReplacedAsset(selection: Selection, assets: Asset[]): Asset | undefined {
  return assets.find((asset) =>
    selection.some(({ id, assetId }) => assetId === asset.id && id !== asset.currentVersionId),
  );
}

export function listSelectedAssets(selection: Selection, assets: Asset[]): Asset[] {
  return assets.filter((asset) => selection.some(({ id }) => id === asset.currentVersionId));
}
