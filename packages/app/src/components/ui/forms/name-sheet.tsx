import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useFormSubmit } from "@/data/use-form-submit";
import { FormSheet, type SheetState } from "./form-sheet";
import { FormTextField } from "./form-text-field";

interface NameSheetProps extends SheetState {
  title: string;
  label: string;
  hint?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  schema: z.ZodString;
  initialName?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
}

/** A one-field form for naming or renaming something. */
export function NameSheet({
  label,
  hint,
  submitLabel,
  schema,
  initialName = "",
  onSubmit,
  ...sheetProps
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });
  const submission = useFormSubmit(form, ({ name }) => onSubmit(name).then(sheetProps.onClose));
  return (
    <FormSheet
      {...sheetProps}
      submitLabel={submitLabel ?? t("common.save")}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
