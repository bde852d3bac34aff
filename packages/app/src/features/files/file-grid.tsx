import type { Asset } from "@cropmark/contract/files/schemas";
import type { Project } from "@cropmark/contract/projects/schemas";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SearchableList } from "@/components/ui/layout/searchable-list";
import { Section } from "@/components/ui/layout/section";
import { EmptyState } from "@/components/ui/status/empty-state";
import { useLayoutSize } from "@/styles/use-layout-size";
import { FileTile, type TileLayout } from "./file-tile";
import { UploadButton } from "./uploads/upload-button";
import { useIsUploading } from "./uploads/upload-queue";
import { useStartUploads } from "./uploads/use-start-uploads";

/** More files than this are quicker to scan as rows. */
const MAX_CARD_COUNT = 6;

function chooseTileLayout(fileCount: number, isDesktop: boolean): TileLayout {
  if (fileCount === 1) return "large";
  return isDesktop && fileCount <= MAX_CARD_COUNT ? "card" : "row";
}

export function FileGrid({ project, assets }: { project: Project; assets: Asset[] }): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useLayoutSize() === "desktop";
  const startUploads = useStartUploads(project.id);
  const isUploading = useIsUploading(project.id);
  const isReadOnly = project.status === "archived";
  const addButton = !isReadOnly && (
    <UploadButton icon={Plus} label={t("files.add")} multiple onPick={startUploads} />
  );

  if (assets.length === 0) {
    if (isUploading) return null;
    return (
      <EmptyState
        icon={ImagePlus}
        title={t("files.empty.title")}
        message={isReadOnly ? undefined : t("files.empty.message")}
        action={addButton}
      />
    );
  }
  const layout = chooseTileLayout(assets.length, isDesktop);

  function renderTiles(visibleAssets: Asset[]): ReactNode {
    return (
      <View role="list" style={styles.grid}>
        {visibleAssets.map((asset) => (
          <View
            key={asset.id}
            role="listitem"
            style={[styles.cell, layout !== "large" && styles.gridCell]}
          >
            <FileTile asset={asset} layout={layout} isReadOnly={isReadOnly} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Section title={t("files.count", { count: assets.length })} action={addButton}>
      <SearchableList
        items={assets}
        searchLabel={t("files.search")}
        getKey={(asset) => asset.id}
        getSearchText={(asset) => asset.title}
      >
        {renderTiles}
      </SearchableList>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -theme.spacing[2] },
  cell: { width: "100%", padding: theme.spacing[2] },
  gridCell: { width: { xs: "100%", xl: "50%" }, maxWidth: { xl: 440 } },
}));
