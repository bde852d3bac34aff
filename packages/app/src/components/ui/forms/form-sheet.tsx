import { type ReactNode, useId, useState } from "react";
import type { FormSubmission } from "@/data/use-form-submit";
import { Button } from "../button";
import { Sheet } from "../overlays/sheet";

export interface SheetState {
  open: boolean;
  onClose: () => void;
}

interface SheetController {
  /** Changes on each opening. As a React key, it gives the sheet a fresh form. */
  key: string;
  state: SheetState;
  show: () => void;
}

export function useSheet(): SheetController {
  const id = useId();
  const [{ open, openingCount }, setState] = useState({ open: false, openingCount: 0 });
  return {
    key: `${id}:${openingCount}`,
    state: { open, onClose: () => setState((state) => ({ ...state, open: false })) },
    show: () => setState({ open: true, openingCount: openingCount + 1 }),
  };
}

interface FormSheetProps extends SheetState {
  title: string;
  subtitle?: string;
  submitLabel: string;
  destructive?: boolean;
  submission: FormSubmission;
  children: ReactNode;
}

/** A Sheet around a form's fields, with its error and its submit button. */
export function FormSheet({
  submitLabel,
  destructive,
  submission,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { submit, isSubmitting, isDirty, errorMessage } = submission;
  const variant = destructive ? "danger" : "primary";
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={isDirty && !destructive}
      errorMessage={errorMessage}
      footer={
        <Button label={submitLabel} variant={variant} loading={isSubmitting} onPress={submit} />
      }
    >
      {children}
    </Sheet>
  );
}
