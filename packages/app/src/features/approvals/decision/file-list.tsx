import type { DecisionSummary } from "@cropmark/contract/approvals/schemas";
import type { Asset } from "@cropmark/contract/files/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "@/components/ui/forms/checkbox";
import { Card } from "@/components/ui/layout/card";
import { RowFrame } from "@/components/ui/layout/row";
import { FileRow } from "./file-row";
import { listDecidableVersions, type Selection } from "./file-selection";

interface FileListProps {
  assets: Asset[];
  summary: DecisionSummary;
  selection: Selection;
  onSelectionChange: (selection: Selection) => void;
  onOpenVersion: (versionId: string) => void;
}

export function FileList(props: FileListProps): ReactNode {
  const { assets, summary, selection, onSelectionChange, onOpenVersion } = props;
  const { t } = useTranslation();
  const selectedIds = new Set(selection.map((version) => version.id));
  const decidableVersions = listDecidableVersions(assets);

  function renderFile(asset: Asset): ReactNode {
    const version = asset.currentVersion;
    const others = selection.filter(({ assetId }) => assetId !== asset.id);
    const checkbox = {
      value: selectedIds.has(version.id),
      onChange: (isSelected: boolean) =>
        onSelectionChange(isSelected ? [...others, version] : others),
    };
    return (
      <FileRow
        key={asset.id}
        asset={asset}
        summary={summary}
        checkbox={assets.length > 1 || !checkbox.value ? checkbox : undefined}
        onView={() => onOpenVersion(version.id)}
      />
    );
  }

  return (
    <Card>
      {decidableVersions.length > 2 && (
        <RowFrame>
          <Checkbox
            label={t("approvals.sheet.allFiles", { count: decidableVersions.length })}
            value={decidableVersions.every((version) => selectedIds.has(version.id))}
            onChange={(isSelected) => onSelectionChange(isSelected ? decidableVersions : [])}
          />
        </RowFrame>
      )}
      {assets.map(renderFile)}
    </Card>
  );
}
