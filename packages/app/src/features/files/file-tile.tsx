import { getViewerPath } from "@cropmark/contract/app-paths";
import type { Asset, Version } from "@cropmark/contract/files/schemas";
import { router } from "expo-router";
import { t } from "i18next";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { showToast } from "@/components/ui/overlays/toast";
import { Spinner } from "@/components/ui/status/spinner";
import { StatusChip } from "@/components/ui/status/status-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { PickedFile } from "@/device/files/file-picker";
import { useDroppedFiles } from "@/device/files/file-transfer";
import { UnreadBadge } from "@/features/projects/indicators/unread-badge";
import { useUnreadCounts } from "@/features/projects/use-unread-counts";
import { formatFileSize } from "@/i18n/format";
import { FileActions } from "./file-actions";
import { Thumbnail } from "./thumbnail";
import { DropOverlay } from "./uploads/drop-overlay";
import { useStartUploads } from "./uploads/use-start-uploads";

const ROW_THUMBNAIL_SIZE = 72;

function describeVersion({ number, renderState, pageCount, sizeBytes }: Version): string {
  const parts = [
    t("files.version", { number }),
    t(`files.renderState.${renderState}`),
    pageCount > 1 && t("files.pages", { count: pageCount }),
    formatFileSize(sizeBytes),
  ];
  return parts.filter(Boolean).join(" · ");
}

export type TileLayout = "large" | "card" | "row";

interface FileTileProps {
  asset: Asset;
  layout: TileLayout;
  isReadOnly: boolean;
}

export function FileTile({ asset, layout, isReadOnly }: FileTileProps): ReactNode {
  const { projectId, title, currentVersion: version } = asset;
  const startUploads = useStartUploads(projectId, asset.id);
  const unreadCount = useUnreadCounts(projectId).countForVersion(version.id);
  const tileRef = useRef<View>(null);

  function uploadDroppedVersion(files: PickedFile[]): void {
    if (files.length === 1) startUploads(files);
    else showToast(t("files.dropOneVersion"), { tone: "danger" });
  }
  const isDragOver = useDroppedFiles(tileRef, isReadOnly ? null : uploadDroppedVersion);

  const placeholder =
    version.renderState === "pending" ? <Spinner decorative /> : <Icon icon={ImageOff} size={24} />;
  return (
    <View ref={tileRef} style={styles.tile}>
      <Touchable
        onPress={() => router.push(getViewerPath(projectId, { versionId: version.id }))}
        style={[styles.link, layout === "row" && styles.rowLink]}
      >
        <View style={styles[`${layout}Preview`]}>
          <Thumbnail
            url={version.thumbnailUrl}
            size={layout === "row" ? ROW_THUMBNAIL_SIZE : undefined}
            placeholder={placeholder}
          />
        </View>
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text weight="medium" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <UnreadBadge count={unreadCount} />
          </View>
          <View style={styles.summary}>
            <Text variant="small" color="muted">
              {describeVersion(version)}
            </Text>
            {asset.status !== "active" && <StatusChip status={asset.status} />}
          </View>
          {version.renderError !== null && (
            <Text variant="small" color="danger">
              {version.renderError}
            </Text>
          )}
        </View>
      </Touchable>
      <FileActions asset={asset} isReadOnly={isReadOnly} onUploadVersion={startUploads} />
      {isDragOver && (
        <DropOverlay label={t("files.dropToReplace", { number: version.number + 1 })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flexGrow: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  link: { flexGrow: 1 },
  rowLink: { flexDirection: "row", alignItems: "center" },
  largePreview: { height: { xs: 240, md: 400 } },
  cardPreview: { height: 240 },
  rowPreview: { paddingVertical: theme.spacing[3], paddingLeft: theme.spacing[3] },
  text: { flexGrow: 1, flexShrink: 1, gap: theme.spacing[0.5], padding: theme.spacing[3] },
  heading: { flexDirection: "row", alignItems: "center", gap: theme.spacing[2] },
  title: { flex: 1 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing[1],
  },
}));
