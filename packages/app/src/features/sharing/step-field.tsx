import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/ui/forms/select";
import { Switch } from "@/components/ui/forms/switch";
import { getNextStep, listSteps } from "@/features/approvals/reviewers/steps";
import { useReviewers } from "@/features/approvals/reviewers/use-reviewers";

interface StepFieldProps {
  projectId: string;
  value: number | undefined;
  onChange: (step: number) => void;
}

/** Chooses an invitation's approval step. It names steps only once there are several. */
export function StepField({ projectId, value, onChange }: StepFieldProps): ReactNode {
  const { t } = useTranslation();
  const steps = listSteps(useReviewers(projectId).data ?? []);
  const [firstStep] = steps;
  const nextStep = getNextStep(steps);
  if (firstStep === undefined) return null;

  if (steps.length === 1) {
    return (
      <Switch
        label={t("sharing.invite.waitForOthers")}
        description={t("sharing.invite.waitForOthersHint")}
        value={value === nextStep}
        onChange={(isWaiting) => onChange(isWaiting ? nextStep : firstStep)}
      />
    );
  }
  const options = steps.map((step, index) => ({
    value: step,
    label: t("approvals.reviewers.step", { number: index + 1 }),
  }));
  return (
    <Select
      label={t("sharing.invite.step")}
      options={[...options, { value: nextStep, label: t("approvals.reviewers.newStep") }]}
      value={value ?? firstStep}
      onChange={onChange}
    />
  );
}
