import { FlashList } from "@shopify/flash-list";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Text } from "@/components/ui/text";
import { QueryState } from "@/data/query-state";
import { usePageQuery } from "@/features/canvas/page/use-page";
import { useReadReceipts } from "@/features/feedback/data/use-read-receipts";
import { MarkRow } from "@/features/viewer/marks/mark-row";
import { useScrollToIndex } from "@/features/viewer/use-scroll-to-index";
import { type CompareSelection, useCompare } from "../state/compare-context";
import { RegionRow, TextChangeRow } from "./change-rows";
import { EvidenceChip } from "./evidence-chip";
import { type Finding, listFindings } from "./findings";

function getKey(item: Finding | CompareSelection): string {
  if (item.kind === "heading") return item.section;
  return item.kind === "annotation" ? item.id : `${item.kind}:${item.index}`;
}

function renderFinding({ item }: { item: Finding }): ReactElement {
  return <FindingRow finding={item} />;
}

/** Waits for the older marks, without which every change would be listed as unrequested. */
export function FindingList(): ReactNode {
  return <QueryState query={useCompare().annotationsQuery}>{() => <FindingRows />}</QueryState>;
}

function FindingRows(): ReactNode {
  const { versions, annotations, pair, comparisonQuery, selection } = useCompare();
  const comparison = comparisonQuery.data;
  const olderPage = usePageQuery(versions.older, pair.older).data;
  const findings = listFindings({
    annotations,
    pair: comparison && olderPage && { comparison, olderPage },
  });
  const selectedKey = selection && getKey(selection);
  const scrollProps = useScrollToIndex<Finding>(
    findings.findIndex((finding) => getKey(finding) === selectedKey),
  );
  const handleViewableItems = useReadReceipts(versions.older.projectId, annotations);
  if (findings.length === 0) {
    return (
      <ScrollView>
        <NoFindings />
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={findings}
      keyExtractor={getKey}
      getItemType={(finding) => finding.kind}
      onViewableItemsChanged={handleViewableItems}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderFinding}
    />
  );
}

function FindingRow({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const { versions, selection, setSelection } = useCompare();
  switch (finding.kind) {
    case "heading":
      return (
        <Text
          variant="caption"
          weight="semibold"
          color="muted"
          headingLevel={2}
          style={styles.heading}
        >
          {t(`compare.sections.${finding.section}`, { number: versions.older.number })}
        </Text>
      );
    case "annotation":
      return (
        <MarkRow
          annotation={finding.annotation}
          showsPage={versions.older.pageCount > 1}
          isHighlighted={selection?.kind === "annotation" && selection.id === finding.id}
          onPress={() => setSelection({ kind: "annotation", id: finding.id })}
        >
          <EvidenceChip annotation={finding.annotation} />
        </MarkRow>
      );
    case "region":
      return <RegionRow index={finding.index} region={finding.region} />;
    case "text":
      return <TextChangeRow index={finding.index} change={finding.change} />;
  }
}

function NoFindings(): ReactNode {
  const { t } = useTranslation();
  const { pair, comparisonQuery } = useCompare();
  const isPaired = pair.older !== null && pair.newer !== null;
  const name = isPaired ? "identical" : "unpaired";
  const emptyState = (
    <EmptyState
      icon={ScanSearch}
      title={t(`compare.${name}.title`)}
      message={t(`compare.${name}.message`)}
    />
  );
  return isPaired ? (
    <QueryState query={comparisonQuery}>{() => emptyState}</QueryState>
  ) : (
    emptyState
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[2],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
