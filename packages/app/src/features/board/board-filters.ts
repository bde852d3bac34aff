import type { ProjectFilters, ProjectStatus } from "@cropmark/contract/projects/schemas";
import { projectStatusSchema } from "@cropmark/contract/projects/schemas";
import { t } from "i18next";

export interface FilterOption {
  label: string;
  description?: string;
  isSelected: boolean;
  /** The change to the filters that switches this option on or off. */
  toggle: ProjectFilters;
}

interface FilterContext {
  today: string;
  userId: string | undefined;
}

function createStatusOption(filters: ProjectFilters, status: ProjectStatus): FilterOption {
  const isSelected = filters.status === status;
  return {
    label: t(`common.status.${status}`),
    isSelected,
    toggle: { status: isSelected ? undefined : status },
  };
}

/** The options in two groups: those that combine, and the statuses, which exclude each other. */
export function getFilterGroups(
  filters: ProjectFilters,
  { today, userId }: FilterContext,
): FilterOption[][] {
  const { awaitedUserId, overdueOn, invitations } = filters;
  return [
    [
      {
        label: t("board.filters.waitingForMe"),
        description: t("board.filters.waitingForMeHint"),
        isSelected: awaitedUserId !== undefined,
        toggle: { awaitedUserId: awaitedUserId ? undefined : userId },
      },
      {
        label: t("board.filters.overdue"),
        isSelected: overdueOn !== undefined,
        toggle: { overdueOn: overdueOn ? undefined : today },
      },
      {
        label: t("board.card.proofNotSent"),
        description: t("board.filters.heldInvitationsHint"),
        isSelected: invitations !== undefined,
        toggle: { invitations: invitations ? undefined : "held" },
      },
    ],
    projectStatusSchema.options.map((status) => createStatusOption(filters, status)),
  ];
}

export function hasFilters(filters: ProjectFilters): boolean {
  return Object.values(filters).some(Boolean);
}
