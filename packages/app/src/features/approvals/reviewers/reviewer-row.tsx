import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Menu } from "@/components/ui/overlays/menu";
import { Chip } from "@/components/ui/status/chip";
import { StatusChip } from "@/components/ui/status/status-chip";
import { Text } from "@/components/ui/text";
import { describeMail, describeProgress, hasMailFailed } from "./describe-reviewer";
import { RemoveReviewerSheet } from "./remove-reviewer-sheet";
import { useReviewerActions } from "./use-reviewer-actions";

function ReviewerChip({ reviewer }: { reviewer: Reviewer }): ReactNode {
  const { t } = useTranslation();
  if (reviewer.state !== "undecided") return <StatusChip status={reviewer.state} />;
  if (!reviewer.isRequired) return <Chip label={t("approvals.reviewers.state.optional")} />;
  if (reviewer.isHeld) return <Chip label={t("approvals.reviewers.state.held")} />;
  if (!reviewer.isStepOpen) return <Chip label={t("approvals.reviewers.state.later")} />;
  if (!reviewer.isAwaited) return <Chip label={t("approvals.reviewers.state.invited")} />;
  return <Chip label={t("approvals.reviewers.state.awaited")} tone="info" />;
}

interface ReviewerRowProps {
  reviewer: Reviewer;
  /** All of the project's reviewers, among whose steps this one can move. */
  reviewers: Reviewer[];
  isReadOnly: boolean;
}

export function ReviewerRow({ reviewer, reviewers, isReadOnly }: ReviewerRowProps): ReactNode {
  const { t } = useTranslation();
  const actions = useReviewerActions(reviewer, reviewers);
  const removalSheet = useSheet();
  const progress = describeProgress(reviewer);
  const removalItem = {
    label: t("approvals.reviewers.remove.label"),
    icon: UserMinus,
    destructive: true,
    startsGroup: true,
    onSelect: removalSheet.show,
  };

  return (
    <View role="group" aria-label={reviewer.name} style={styles.row}>
      <Avatar name={reviewer.name} size={32} />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text weight="medium" numberOfLines={2} style={styles.shrink}>
            {reviewer.name}
          </Text>
          <ReviewerChip reviewer={reviewer} />
        </View>
        <Text variant="small" color="muted" selectable>
          {reviewer.email}
        </Text>
        {progress ? (
          <Text variant="caption" color="muted">
            {progress}
          </Text>
        ) : null}
        {reviewer.note ? (
          <Text variant="small" numberOfLines={8} selectable style={styles.note}>
            {reviewer.note}
          </Text>
        ) : null}
        {hasMailFailed(reviewer) && !isReadOnly && (
          <View style={styles.line}>
            <Text variant="small" color="danger" style={styles.shrink}>
              {describeMail(reviewer)}
            </Text>
            <Button
              label={t("approvals.reviewers.resendShort")}
              loading={actions.isSending}
              onPress={actions.resendMail}
            />
          </View>
        )}
      </View>
      {!isReadOnly && (
        <Menu
          label={t("approvals.reviewers.actions", { name: reviewer.name })}
          items={[...actions.menuItems, removalItem]}
        />
      )}
      <RemoveReviewerSheet key={removalSheet.key} {...removalSheet.state} reviewer={reviewer} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingVertical: theme.spacing[3],
    paddingLeft: theme.spacing[3],
    paddingRight: theme.spacing[1],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  details: { flex: 1, gap: theme.spacing[0.5], marginLeft: theme.spacing[3] },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing[2],
    rowGap: theme.spacing[1],
  },
  note: {
    marginTop: theme.spacing[1.5],
    paddingLeft: theme.spacing[2],
    borderLeftWidth: 2,
    borderColor: theme.colors.borderStrong,
  },
  shrink: { flexShrink: 1 },
}));
