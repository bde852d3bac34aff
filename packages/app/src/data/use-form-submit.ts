import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { setFormError } from "./error-messages";

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last submission failed, unless that is shown beside a field. */
  errorMessage: string | undefined;
}

/** Validates the form and runs `onSubmit`. If that throws, the form shows why and keeps its values. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { isSubmitting, isDirty, errors } = useFormState({ control: form.control });

  function submit(): void {
    if (isSubmitting) return;
    void form.handleSubmit((values) =>
      onSubmit(values).catch((error) => setFormError(form, error)),
    )();
  }

  return { submit, isSubmitting, isDirty, errorMessage: errors.root?.message };
}
