import type { Decision } from "@cropmark/contract/approvals/schemas";
import type { Asset } from "@cropmark/contract/files/schemas";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Icon } from "@/components/ui/icon";
import { Card } from "@/components/ui/layout/card";
import { Sheet } from "@/components/ui/overlays/sheet";
import { StatusChip } from "@/components/ui/status/status-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { describeDeciders } from "./describe-deciders";

/** The file's status for a view-only guest. It opens the names behind the standing decisions. */
export function DecisionsOverview({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { projectId, title, status, currentVersion } = asset;
  const sheet = useSheet();
  const query = useWholeList("listDecisions", { params: { id: projectId } });

  function renderDeciders(decisions: Decision[]): ReactNode {
    const standingDecisions = decisions.filter((decision) => !decision.outdated);
    const lines = describeDeciders(standingDecisions, currentVersion.id);
    return (
      <Card padded>
        {lines.length === 0 && <Text color="muted">{t("approvals.overview.empty")}</Text>}
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Card>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t("approvals.overview.open", { status: t(`common.status.${status}`) })}
        aria-haspopup="dialog"
        onPress={sheet.show}
        style={styles.trigger}
      >
        <StatusChip status={status} />
        <Icon icon={ChevronDown} size={14} />
      </Touchable>
      <Sheet
        {...sheet.state}
        title={t("approvals.overview.title")}
        subtitle={t("approvals.overview.subtitle", { title, number: currentVersion.number })}
      >
        <QueryState query={query}>{renderDeciders}</QueryState>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[0.5],
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing[1],
    borderRadius: theme.radius.md,
  },
}));
