import type { Asset } from "@cropmark/contract/files/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { formatDate } from "@/i18n/format";
import { Thumbnail } from "./thumbnail";
import { VersionHistorySheet } from "./version-history-sheet";

export function WithdrawnFiles({ assets }: { assets: Asset[] }): ReactNode {
  const { t } = useTranslation();
  if (assets.length === 0) return null;
  return (
    <Section title={t("files.withdraw.section")}>
      <Card>
        {assets.map((asset) => (
          <WithdrawnFileRow key={asset.id} asset={asset} />
        ))}
      </Card>
    </Section>
  );
}

function WithdrawnFileRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const historySheet = useSheet();
  if (asset.withdrawnAt === null) return null;
  return (
    <>
      <Row
        leading={<Thumbnail url={asset.currentVersion.thumbnailUrl} size={44} />}
        title={asset.title}
        description={t("files.withdraw.row", { date: formatDate(asset.withdrawnAt) })}
        onPress={historySheet.show}
      />
      <VersionHistorySheet {...historySheet.state} asset={asset} />
    </>
  );
}
