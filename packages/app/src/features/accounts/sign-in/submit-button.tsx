import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import type { FormSubmission } from "@/data/use-form-submit";

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactNode {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={label}
        variant="primary"
        size="large"
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
