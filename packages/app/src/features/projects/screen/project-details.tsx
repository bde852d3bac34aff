import type { Project } from "@cropmark/contract/projects/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Section } from "@/components/ui/layout/section";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/i18n/format";

interface ProjectDetailsProps {
  project: Project;
  onEdit: () => void;
}

export function ProjectDetails({ project, onEdit }: ProjectDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { name, orderNumber, dueDate, description, createdAt, status } = project;
  const editButton = (
    <Button label={t("common.edit")} aria-label={t("projects.actions.edit")} onPress={onEdit} />
  );
  return (
    <Section title={t("projects.details.title")} action={status !== "archived" && editButton}>
      <Card padded style={styles.card}>
        <Detail label={t("projects.fields.name")} value={name} />
        <Detail label={t("projects.fields.orderNumber")} value={orderNumber} />
        <Detail label={t("projects.fields.dueDate")} value={dueDate && formatDate(dueDate)} />
        <Detail label={t("projects.details.created")} value={formatDate(createdAt)} />
        <Detail label={t("projects.fields.description")} value={description} />
      </Card>
    </Section>
  );
}

/** A value too long to fit beside its label wraps below it. */
function Detail({ label, value }: { label: string; value: string | null }): ReactNode {
  if (value === null) return null;
  return (
    <View style={styles.detail}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="small" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing[3] },
  detail: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.spacing[4],
  },
  value: { maxWidth: "100%" },
}));
