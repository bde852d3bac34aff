import type { Asset } from "@cropmark/contract/files/schemas";
import type { Project } from "@cropmark/contract/projects/schemas";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useDroppedFiles, usePastedFiles } from "@/device/files/file-transfer";
import { SendProofBanner } from "@/features/approvals/reviewers/send-proof-banner";
import { useLayoutSize } from "@/styles/use-layout-size";
import { FileGrid } from "./file-grid";
import { DropOverlay } from "./uploads/drop-overlay";
import { UploadList } from "./uploads/upload-list";
import { useIsUploading } from "./uploads/upload-queue";
import { useStartUploads } from "./uploads/use-start-uploads";
import { WithdrawnFiles } from "./withdrawn-files";

const RENDER_POLL_INTERVAL_MS = 3_000;

interface FilesTabProps {
  project: Project;
  /** Scrolls with the files on a phone. A wider window shows it beside the tabs. */
  summary: ReactNode;
  /** A full-width banner above the files. */
  banner: ReactNode;
  /** Sections in a panel beside the files, or below them on a phone. */
  children: ReactNode;
}

function isRendering(asset: Asset): boolean {
  return asset.currentVersion.renderState === "pending";
}

export function FilesTab({ project, summary, banner, children }: FilesTabProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPhone = useLayoutSize() === "phone";
  const assetsQuery = useWholeList(
    "listAssets",
    { params: { id: project.id } },
    // Realtime events normally end the wait, but a network may block the socket.
    {
      refetchInterval: ({ state }) =>
        state.data?.some(isRendering) ? RENDER_POLL_INTERVAL_MS : false,
    },
  );
  const startUploads = useStartUploads(project.id);
  const addFiles = project.status === "archived" ? null : startUploads;
  const scrollViewRef = useRef<ScrollView>(null);
  const isUploading = useIsUploading(project.id);
  useEffect(() => {
    if (isUploading) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [isUploading]);
  const dropZoneRef = useRef<View>(null);
  const isDragOver = useDroppedFiles(dropZoneRef, addFiles);
  usePastedFiles(addFiles);

  function renderAssets(assets: Asset[]): ReactNode {
    return (
      <>
        <FileGrid project={project} assets={assets.filter((asset) => !asset.withdrawnAt)} />
        <WithdrawnFiles assets={assets.filter((asset) => asset.withdrawnAt)} />
      </>
    );
  }

  return (
    <View ref={dropZoneRef} style={styles.tab}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        {isPhone && summary}
        {banner}
        {assetsQuery.data && project.status !== "archived" && (
          <SendProofBanner
            projectId={project.id}
            hasFiles={assetsQuery.data.some((asset) => !asset.withdrawnAt)}
          />
        )}
        <View style={styles.content(insets.bottom)}>
          <UploadList projectId={project.id} />
          <QueryState query={assetsQuery}>{renderAssets}</QueryState>
          {isPhone && children}
        </View>
      </ScrollView>
      {!isPhone && (
        <View style={styles.panel}>
          <ScrollView>
            <View style={styles.content(insets.bottom)}>{children}</View>
          </ScrollView>
        </View>
      )}
      {isDragOver && <DropOverlay label={t("files.dropToAdd")} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tab: { flex: 1, flexDirection: "row" },
  content: (bottomInset: number) => ({
    gap: theme.spacing[6],
    padding: theme.spacing[4],
    paddingBottom: theme.spacing[6] + bottomInset,
  }),
  panel: { width: theme.sizes.panel, borderLeftWidth: 1, borderColor: theme.colors.border },
}));
