import type { DecisionSummary } from "@cropmark/contract/approvals/schemas";
import type { Asset, Version } from "@cropmark/contract/files/schemas";
import { compact } from "es-toolkit/array";
import { t } from "i18next";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Checkbox } from "@/components/ui/forms/checkbox";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { Thumbnail } from "@/features/files/thumbnail";
import { useSeenPages } from "@/features/viewer/seen-pages-store";
import { formatDateTime } from "@/i18n/format";
import { describeDeciders } from "../describe-deciders";
import { findDecision } from "./file-selection";

function describeDecisions(versionId: string, summary: DecisionSummary): string[] {
  const own = findDecision(summary.ownDecisions, versionId);

  return compact([
    own && t(`approvals.sheet.ownDecision.${own.kind}`, { time: formatDateTime(own.createdAt) }),
    ...describeDeciders(summary.otherDecisions, versionId),
  ]);
}

function describeUnseenPages(
  { renderState, pageCount }: Version,
  seenCount: number,
): string | null {
  if (renderState === "pending") return t("approvals.sheet.stillRendering");
  if (renderState === "failed") return t("approvals.sheet.noPreview");
  if (seenCount === 0) return t("approvals.sheet.unseenFile");
  const count = pageCount - seenCount;
  return count > 0 ? t("approvals.sheet.unseenPages", { count, pageCount }) : null;
}

interface FileRowProps {
  asset: Asset;
  summary: DecisionSummary;
  /** Omitted when there is nothing to choose. */
  checkbox?: { value: boolean; onChange: (isSelected: boolean) => void };
  onView: () => void;
}

export function FileRow({ asset, summary, checkbox, onView }: FileRowProps): ReactNode {
  const { title, currentVersion: version } = asset;
  const seenPages = useSeenPages(version.id);
  const versionLabel = t("approvals.sheet.version", { number: version.number });
  const openMarks = summary.openMarkCounts.find(({ versionId }) => versionId === version.id);
  const warnings = compact([
    openMarks && t("approvals.sheet.openMarks", { count: openMarks.count }),
    describeUnseenPages(version, seenPages.length),
  ]);

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {checkbox ? (
          <Checkbox
            {...checkbox}
            label={title}
            description={versionLabel}
            disabled={version.renderState === "pending"}
          />
        ) : (
          <View style={styles.title}>
            <Text>{title}</Text>
            <Text variant="small" color="muted">
              {versionLabel}
            </Text>
          </View>
        )}
        <View style={[styles.remarks, checkbox && styles.indented]}>
          {warnings.map((warning) => (
            <View key={warning} style={styles.warning}>
              <Icon icon={TriangleAlert} size={14} color="warning" />
              <Text variant="small" color="warning" style={styles.fill}>
                {warning}
              </Text>
            </View>
          ))}
          {describeDecisions(version.id, summary).map((line) => (
            <Text key={line} variant="small" color="muted">
              {line}
            </Text>
          ))}
        </View>
      </View>
      <Touchable
        aria-label={t("approvals.sheet.viewFile", { title })}
        feedback="fade"
        onPress={onView}
        style={styles.thumbnail}
      >
        <Thumbnail url={version.thumbnailUrl} size={48} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: theme.spacing[1],
    paddingBottom: theme.spacing[2],
    paddingLeft: theme.spacing[4],
    paddingRight: theme.spacing[2],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  thumbnail: { margin: theme.spacing[1], marginLeft: theme.spacing[2] },
  fill: { flex: 1 },
  title: { paddingVertical: theme.spacing[1.5] },
  remarks: { gap: theme.spacing[0.5] },
  indented: { marginLeft: theme.spacing[8] },
  warning: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1.5] },
}));
