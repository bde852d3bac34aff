import type { Decision } from "@cropmark/contract/approvals/schemas";
import type { Asset } from "@cropmark/contract/files/schemas";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import { t } from "i18next";
import Check from "lucide-react-native/icons/check";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { Icon } from "@/components/ui/icon";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Text } from "@/components/ui/text";
import { formatDateTime } from "@/i18n/format";
import { listUndecidedAssets } from "./file-selection";

const SHOWN_DIGEST_LENGTH = 12;

export interface Receipt {
  decision: Decision;
  /** The covered files, as they were at the time of the decision. */
  assets: Asset[];
}

interface ReceiptSheetProps extends SheetState {
  receipt: Receipt;
  project: ProjectSummary;
  assets: Asset[];
  ownDecisions: Decision[];
  onOpenVersion: (versionId: string) => void;
  onConfirmAddress: () => void;
}

function describeNextStep(props: ReceiptSheetProps): string {
  const { receipt, project, ownDecisions } = props;
  const undecidedCount = listUndecidedAssets(props).length;
  const requestCount = ownDecisions.filter(({ kind }) => kind === "changes_requested").length;
  if (project.status === "approved") return t("approvals.receipt.projectApproved");
  if (undecidedCount > 0) return t("approvals.receipt.undecidedFiles", { count: undecidedCount });
  if (receipt.decision.kind === "changes_requested") return t("approvals.receipt.teamNotified");
  if (requestCount > 0) return t("approvals.receipt.openRequests", { count: requestCount });
  return t("approvals.receipt.othersAwaited");
}

export function ReceiptSheet(props: ReceiptSheetProps): ReactNode {
  const { receipt, open, onClose, onOpenVersion, onConfirmAddress } = props;
  const { kind, reviewerName: name, confirmation, createdAt } = receipt.decision;
  const tone = kind === "approved" ? "success" : "warning";
  const [nextAsset] = listUndecidedAssets(props);
  const footer = (
    <>
      <Button
        label={t("common.done")}
        variant={nextAsset ? "secondary" : "primary"}
        size="large"
        onPress={onClose}
      />
      {nextAsset && (
        <Button
          label={t("approvals.receipt.nextFile")}
          variant="primary"
          size="large"
          onPress={() => onOpenVersion(nextAsset.currentVersionId)}
        />
      )}
    </>
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t("approvals.receipt.title")}
      subtitle={t("approvals.receipt.byline", { name, time: formatDateTime(createdAt) })}
      footer={footer}
    >
      <View role="status" style={styles.outcome}>
        <View style={styles.seal(tone)}>
          <Icon
            icon={kind === "approved" ? Check : PencilLine}
            size={28}
            color={tone}
            strokeWidth={2.4}
          />
        </View>
        <Text variant="title" align="center">
          {t(`approvals.receipt.heading.${kind}`, { count: receipt.assets.length })}
        </Text>
        <Text color="muted" align="center">
          {describeNextStep(props)}
        </Text>
      </View>
      <Card>
        {receipt.assets.map(({ id, title, currentVersion: { number, sha256 } }) => (
          <Row
            key={id}
            title={title}
            description={t("approvals.receipt.version", {
              number,
              digest: sha256.slice(0, SHOWN_DIGEST_LENGTH),
            })}
          />
        ))}
      </Card>
      {confirmation === "none" ? (
        <Button
          label={t("approvals.receipt.getReceipt")}
          variant="link"
          onPress={onConfirmAddress}
        />
      ) : (
        <Text variant="small" color="muted" align="center">
          {t("approvals.receipt.mailed")}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  outcome: { alignItems: "center", gap: theme.spacing[1], paddingVertical: theme.spacing[2] },
  seal: (tone: "success" | "warning") => ({
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: theme.spacing[2],
    borderWidth: 1,
    borderRadius: theme.radius.full,
    borderColor: theme.tones[tone].outline,
    backgroundColor: theme.tones[tone].fill,
  }),
}));
