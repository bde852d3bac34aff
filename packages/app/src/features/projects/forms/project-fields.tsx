import { type ProjectInput, projectInputSchema } from "@cropmark/contract/projects/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { type Control, useController, useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DateField } from "@/components/ui/forms/date-field";
import { FormTextField } from "@/components/ui/forms/form-text-field";

export function useProjectForm(project?: ProjectInput): UseFormReturn<ProjectInput> {
  return useForm({
    resolver: zodResolver(projectInputSchema),
    defaultValues: {
      name: project?.name ?? "",
      orderNumber: project?.orderNumber ?? "",
      dueDate: project?.dueDate ?? null,
      description: project?.description ?? "",
    },
  });
}

interface ProjectFieldsProps {
  control: Control<ProjectInput>;
  autoFocus?: boolean;
  onSubmit: () => void;
  /** Fields that follow the name. */
  children?: ReactNode;
}

export function ProjectFields({
  control,
  autoFocus,
  onSubmit,
  children,
}: ProjectFieldsProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: dueDate, onChange: setDueDate },
    fieldState: { error: dueDateError },
  } = useController({ control, name: "dueDate" });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("projects.fields.name")}
        autoFocus={autoFocus}
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      {children}
      <View style={styles.row}>
        <View style={styles.cell}>
          <FormTextField
            control={control}
            name="orderNumber"
            label={t("projects.fields.orderNumber")}
            optional
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={onSubmit}
          />
        </View>
        <View style={styles.cell}>
          <DateField
            label={t("projects.fields.dueDate")}
            optional
            value={dueDate}
            onChange={setDueDate}
            error={dueDateError?.message}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t("projects.fields.description")}
        hint={t("projects.fields.descriptionHint")}
        optional
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing[4] },
  cell: { flexGrow: 1, flexBasis: 200 },
}));
