import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { groupBy, uniq } from "es-toolkit/array";

/** The steps in use, in order. They can have gaps, so the app numbers them by index. */
export function listSteps(reviewers: Reviewer[]): number[] {
  return uniq(reviewers.filter(({ invitedAt }) => invitedAt !== null).map(({ step }) => step));
}

export function getNextStep(steps: number[]): number {
  return (steps.at(-1) ?? 0) + 1;
}

interface StepGroup {
  step: number;
  isOpen: boolean;
  reviewers: Reviewer[];
}

/** People who were not invited belong to no step, and are listed with the first. */
export function groupBySteps(reviewers: Reviewer[]): StepGroup[] {
  const [firstStep = 1] = listSteps(reviewers);
  const groups = groupBy(reviewers, (reviewer) => Math.max(reviewer.step, firstStep));
  return Object.entries(groups).map(([step, members]) => ({
    step: Number(step),
    isOpen: members.every((reviewer) => reviewer.isStepOpen),
    reviewers: members,
  }));
}
