import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import type { Project } from "@cropmark/contract/projects/schemas";
import UserPlus from "lucide-react-native/icons/user-plus";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Section } from "@/components/ui/layout/section";
import { Text } from "@/components/ui/text";
import { QueryState } from "@/data/query-state";
import { describeReview } from "./reviewers/describe-reviewer";
import { ReviewerRow } from "./reviewers/reviewer-row";
import { groupBySteps } from "./reviewers/steps";
import { useReviewers } from "./reviewers/use-reviewers";

interface StepListProps {
  reviewers: Reviewer[];
  isReadOnly: boolean;
}

function StepList(props: StepListProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupBySteps(props.reviewers);
  if (groups.length === 0) {
    return (
      <Card padded>
        <Text variant="small" color="muted">
          {t("approvals.reviewers.empty")}
        </Text>
      </Card>
    );
  }
  return groups.map(({ step, isOpen, reviewers }, index) => (
    <Fragment key={step}>
      {groups.length > 1 && (
        <Text variant="caption" weight="medium" color="muted" headingLevel={3}>
          {t(`approvals.reviewers.${isOpen ? "step" : "laterStep"}`, { number: index + 1 })}
        </Text>
      )}
      <Card>
        {reviewers.map((reviewer) => (
          <ReviewerRow key={reviewer.id} {...props} reviewer={reviewer} />
        ))}
      </Card>
    </Fragment>
  ));
}

interface ReviewersPanelProps {
  project: Project;
  onInvite: () => void;
}

export function ReviewersPanel({ project, onInvite }: ReviewersPanelProps): ReactNode {
  const { t } = useTranslation();
  const query = useReviewers(project.id);
  const isReadOnly = project.status === "archived";

  return (
    <Section
      title={t("approvals.reviewers.title")}
      description={query.data?.length ? describeReview(query.data) : undefined}
      action={
        !isReadOnly && (
          <Button label={t("approvals.reviewers.invite")} icon={UserPlus} onPress={onInvite} />
        )
      }
    >
      <QueryState query={query}>
        {(reviewers) => <StepList reviewers={reviewers} isReadOnly={isReadOnly} />}
      </QueryState>
    </Section>
  );
}
