import type { Card } from "@cropmark/contract/projects/board";
import type { Stage } from "@cropmark/contract/workspaces/schemas";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import type { ArchiveActions } from "@/features/projects/use-archive-actions";
import type { MoveProject } from "@/features/projects/use-move-project";

export interface CardActions extends ArchiveActions {
  stages: Stage[];
  moveProject: MoveProject;
}

interface CardMenuProps {
  card: Card;
  /** The card's index in `columnCards`. */
  index: number;
  columnCards: Card[];
  actions: CardActions;
}

/** Offers everything that a drag can do to keyboards and screen readers. */
export function CardMenu({ card, index, columnCards, actions }: CardMenuProps): ReactNode {
  const { t } = useTranslation();
  const { stages, moveProject, archiveProject, restoreProject } = actions;
  if (card.status === "archived") {
    return (
      <IconButton
        icon={ArchiveRestore}
        label={t("board.card.restore", { name: card.name })}
        onPress={() => restoreProject(card)}
      />
    );
  }

  function moveBelowCard(cardAbove: Card | undefined): void {
    void moveProject(card, { stageId: card.stageId, afterProjectId: cardAbove?.id ?? null });
  }

  const otherStages = stages.filter((stage) => stage.id !== card.stageId);
  const items: MenuItem[] = [
    ...otherStages.map((stage) => ({
      key: stage.id,
      label: t("board.card.moveTo", { stage: stage.name }),
      icon: ArrowRight,
      onSelect: () => moveProject(card, { stageId: stage.id, afterProjectId: null }),
    })),
    {
      label: t("board.card.moveUp"),
      icon: ArrowUp,
      startsGroup: true,
      disabled: index === 0,
      onSelect: () => moveBelowCard(columnCards[index - 2]),
    },
    {
      label: t("board.card.moveDown"),
      icon: ArrowDown,
      disabled: index === columnCards.length - 1,
      onSelect: () => moveBelowCard(columnCards[index + 1]),
    },
    {
      label: t("projects.archive.action"),
      icon: Archive,
      startsGroup: true,
      onSelect: () => archiveProject(card),
    },
  ];
  return <Menu label={t("board.card.menu", { name: card.name })} items={items} />;
}
