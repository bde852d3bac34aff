import type { ProjectStatus } from "@cropmark/contract/projects/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "@/components/ui/status/status-chip";

interface ProjectStatusChipProps {
  status: ProjectStatus;
  isInFinalStage: boolean;
}

/** Moving a card into the final stage approves nothing, and the chip says so. */
export function ProjectStatusChip({ status, isInFinalStage }: ProjectStatusChipProps): ReactNode {
  const { t } = useTranslation();
  const label = isInFinalStage && status === "active" ? t("projects.notApproved") : undefined;
  return <StatusChip status={status} label={label} />;
}
