import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function ApprovalProgress({ project }: { project: ProjectSummary }): ReactNode {
  const { t } = useTranslation();
  const counts = {
    approved: project.approvedReviewerCount,
    required: project.requiredReviewerCount,
  };
  if (counts.required === 0) return null;
  return (
    <View role="img" aria-label={t("projects.approvals.long", counts)} style={styles.progress}>
      <Icon icon={UserCheck} size={14} />
      <Text variant="caption" color="muted">
        {t("projects.approvals.short", counts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1] },
}));
