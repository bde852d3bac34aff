import { getNewProjectPath } from "@cropmark/contract/app-paths";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { hasErrorCode } from "@/data/error-messages";
import { QueryState } from "@/data/query-state";
import { useSubscription } from "@/data/use-subscription";
import { useSearchTerm } from "@/features/projects/use-search-term";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { WorkspaceSwitcher } from "@/shell/workspace-switcher";
import { useLayoutSize } from "@/styles/use-layout-size";
import { BoardColumns } from "./board-columns";
import { BoardToolbar } from "./board-toolbar";
import { EmptyBoard } from "./empty-board";
import { UnknownWorkspaceScreen } from "./unknown-workspace-screen";
import { useBoard } from "./use-board";

export function BoardScreen({ workspaceId }: { workspaceId: string }): ReactNode {
  const { t } = useTranslation();
  const layoutSize = useLayoutSize();
  const [typedFilters, setTypedFilters] = useState<ProjectFilters>({});
  const filters = { ...typedFilters, q: useSearchTerm(typedFilters.q) };
  const board = useBoard(workspaceId, filters);
  useSubscription("workspace", workspaceId);

  function openNewProject(): void {
    router.push(getNewProjectPath(workspaceId));
  }
  useShortcuts(t("board.title"), [
    { keys: "n", description: t("board.newProject"), run: openNewProject },
  ]);

  if (hasErrorCode(board.error, "not_found")) return <UnknownWorkspaceScreen />;

  const NewProjectButton = layoutSize === "phone" ? IconButton : Button;
  return (
    <Screen>
      <Header
        title={t("board.title")}
        titleContent={layoutSize === "desktop" ? undefined : <WorkspaceSwitcher />}
        actions={
          <NewProjectButton
            variant="primary"
            icon={Plus}
            label={t("board.newProject")}
            onPress={openNewProject}
          />
        }
      />
      <BoardToolbar filters={typedFilters} onChange={setTypedFilters} />
      <QueryState query={board}>
        {({ columns }) =>
          columns.some((column) => column.items.length > 0) ? (
            <BoardColumns columns={columns} filters={filters} isStale={board.isPlaceholderData} />
          ) : (
            <EmptyBoard
              columns={columns}
              filters={filters}
              isStale={board.isPlaceholderData}
              onChangeFilters={setTypedFilters}
              onCreateProject={openNewProject}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
