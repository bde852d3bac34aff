import { isProjectOverdue } from "@cropmark/contract/projects/rules";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToday } from "@/device/clock";
import { formatDate } from "@/i18n/format";

export function DueDate({ project }: { project: ProjectSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (project.dueDate === null) return null;

  const date = formatDate(project.dueDate);
  if (!isProjectOverdue(project, today)) {
    return (
      <Text variant="caption" color="muted">
        {project.dueDate === today ? t("projects.due.today") : t("projects.due.later", { date })}
      </Text>
    );
  }
  return (
    <View style={styles.overdue}>
      <Icon icon={CircleAlert} size={12} color="danger" strokeWidth={2.4} />
      <Text variant="caption" color="danger" weight="medium" style={styles.overdueText}>
        {t("projects.due.overdue", { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overdue: { flexDirection: "row", alignItems: "center", gap: theme.spacing[1] },
  overdueText: { flexShrink: 1 },
}));
