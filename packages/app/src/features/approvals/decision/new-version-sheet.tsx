import type { Asset } from "@cropmark/contract/files/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";

interface NewVersionSheetProps extends SheetState {
  asset: Asset;
  wasDecisionRefused: boolean;
}

export function NewVersionSheet({
  asset,
  wasDecisionRefused,
  ...sheet
}: NewVersionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { number } = asset.currentVersion;
  return (
    <Sheet
      {...sheet}
      title={t("approvals.newVersion.title")}
      footer={
        <Button
          label={t("approvals.newVersion.open", { number })}
          variant="primary"
          size="large"
          onPress={sheet.onClose}
        />
      }
    >
      {wasDecisionRefused && (
        <Banner tone="warning" message={t("approvals.newVersion.notRecorded")} />
      )}
      <Text>{t("approvals.newVersion.message", { title: asset.title, number })}</Text>
    </Sheet>
  );
}
