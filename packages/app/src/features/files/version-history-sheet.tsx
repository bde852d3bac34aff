import { getComparePath, getViewerPath } from "@cropmark/contract/app-paths";
import type { Asset, Version } from "@cropmark/contract/files/schemas";
import { router } from "expo-router";
import Columns2 from "lucide-react-native/icons/columns-2";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Sheet } from "@/components/ui/overlays/sheet";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { UnreadBadge } from "@/features/projects/indicators/unread-badge";
import { useUnreadCounts } from "@/features/projects/use-unread-counts";
import { formatDate, formatFileSize } from "@/i18n/format";
import { downloadVersion } from "./download-version";
import { Thumbnail } from "./thumbnail";

export function VersionHistorySheet({ asset, ...sheet }: SheetState & { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const query = useWholeList("listVersions", { params: { id: asset.id } }, { enabled: sheet.open });
  return (
    <Sheet {...sheet} title={t("files.history.title")} subtitle={asset.title}>
      <QueryState query={query}>
        {(versions) => (
          <Card>
            {versions.map((version) => (
              <VersionRow
                key={version.id}
                version={version}
                currentVersionId={asset.currentVersionId}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Sheet>
  );
}

function VersionRow({
  version,
  currentVersionId,
}: {
  version: Version;
  currentVersionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { id, projectId, number } = version;
  const unreadCount = useUnreadCounts(projectId).countForVersion(id);
  const isCurrent = id === currentVersionId;
  const comparePath = getComparePath(projectId, {
    olderVersionId: id,
    newerVersionId: currentVersionId,
  });
  const actions = (
    <>
      {!isCurrent && (
        <IconButton
          icon={Columns2}
          label={t("files.history.compare", { number })}
          onPress={() => router.push(comparePath)}
        />
      )}
      <IconButton
        icon={Download}
        label={t("files.history.download", { number })}
        onPress={() => downloadVersion(version)}
      />
    </>
  );
  return (
    <Row
      leading={<Thumbnail url={version.thumbnailUrl} size={44} />}
      title={t(isCurrent ? "files.history.current" : "files.version", { number })}
      description={t("files.history.details", {
        fileName: version.fileName,
        size: formatFileSize(version.sizeBytes),
        uploader: version.uploaderName,
        date: formatDate(version.createdAt),
      })}
      trailing={<UnreadBadge count={unreadCount} />}
      actions={actions}
      onPress={() => router.push(getViewerPath(projectId, { versionId: id }))}
    />
  );
}
