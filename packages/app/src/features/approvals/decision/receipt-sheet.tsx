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
import { listAssetsWithOwnRequest, listUndecidedAssets } from "./file-selection";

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
  onDecideAgain: (assets: Asset[]) => void;
  onConfirmAddress: () => void;
}

interface NextStep {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Says what remains, so that nobody leaves believing that a partial approval was the whole. */
function getNextStep(props: ReceiptSheetProps): NextStep {
  const { receipt, project, onOpenVersion, onDecideAgain } = props;
  if (project.status === "approved") return { message: t("approvals.receipt.projectApproved") };

  const undecidedAssets = listUndecidedAssets(props);
  const [nextAsset] = undecidedAssets;
  if (nextAsset) {
    return {
      message: t("approvals.receipt.undecidedFiles", { count: undecidedAssets.length }),
      action: {
        label: t("approvals.receipt.nextFile"),
        onPress: () => onOpenVersion(nextAsset.currentVersionId),
      },
    };
  }
  if (receipt.decision.kind === "changes_requested") {
    return { message: t("approvals.receipt.teamNotified") };
  }

  const requestedAssets = listAssetsWithOwnRequest(props);
  const count = requestedAssets.length;
  if (count === 0) return { message: t("approvals.receipt.othersAwaited") };
  return {
    message: t("approvals.receipt.openRequests", { count }),
    action: {
      label: t("approvals.receipt.decideAgain", { count }),
      onPress: () => onDecideAgain(requestedAssets),
    },
  };
}

export function ReceiptSheet(props: ReceiptSheetProps): ReactNode {
  const { receipt, open, onClose, onConfirmAddress } = props;
  const { kind, reviewerName: name, confirmation, createdAt } = receipt.decision;
  const tone = kind === "approved" ? "success" : "warning";
  const { message, action } = getNextStep(props);
  const footer = (
    <>
      <Button
        label={t("common.done")}
        variant={action ? "secondary" : "primary"}
        size="large"
        onPress={onClose}
      />
      {action && <Button {...action} variant="primary" size="large" />}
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
          {message}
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
