import {
  getBoardPath,
  getNewProjectPath,
  getProjectPath,
  getSettingsPath,
} from "@cropmark/contract/app-paths";
import { foldText } from "@cropmark/contract/projects/fold-text";
import type { Project, ProjectStatus } from "@cropmark/contract/projects/schemas";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Bell from "lucide-react-native/icons/bell";
import FileImage from "lucide-react-native/icons/file-image";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useApiQuery, useWholeList } from "@/data/queries";
import { useSearchTerm } from "@/features/projects/use-search-term";
import { canOpenSection, SECTIONS } from "@/features/settings/sections";
import { openDestination } from "@/shell/destinations";

const MAX_PROJECT_COUNT = 6;

export interface Command {
  key: string;
  group: "projects" | "commands";
  icon: LucideIcon;
  label: string;
  detail?: string | null;
  status?: ProjectStatus;
  run: () => void;
}

interface CommandResults {
  commands: Command[];
  isSearching: boolean;
  error: Error | null;
}

function createProjectCommand({ id, name, orderNumber, status }: Project): Command {
  return {
    key: id,
    group: "projects",
    icon: FileImage,
    label: name,
    detail: orderNumber,
    status,
    run: () => router.navigate(getProjectPath({ projectId: id })),
  };
}

function createNavigationCommands(workspaceId: string, workspaces: Workspace[]): Command[] {
  const destinations = [
    {
      icon: SquareKanban,
      label: t("commandPalette.commands.board"),
      path: getBoardPath(workspaceId),
    },
    { icon: Bell, label: t("commandPalette.commands.notifications"), path: "/notifications" },
    {
      icon: Settings,
      label: t("commandPalette.commands.settings"),
      path: getSettingsPath(workspaceId),
    },
    ...workspaces
      .filter(({ id }) => id !== workspaceId)
      .map(({ id, name }) => ({
        icon: ArrowLeftRight,
        label: t("commandPalette.commands.switchWorkspace", { name }),
        path: getBoardPath(id),
      })),
  ];
  const group = "commands";
  const newProjectPath = getNewProjectPath(workspaceId);
  return [
    {
      key: newProjectPath,
      group,
      icon: Plus,
      label: t("board.newProject"),
      run: () => router.navigate(newProjectPath),
    },
    ...destinations.map(({ icon, label, path }): Command => ({
      key: path,
      group,
      icon,
      label,
      run: () => openDestination(path),
    })),
  ];
}

function createSettingsCommands(workspace: Workspace): Command[] {
  return SECTIONS.filter((section) => canOpenSection(section, workspace)).map(({ name, icon }) => ({
    key: name,
    group: "commands",
    icon,
    label: t(`settings.sections.${name}`),
    detail: t("settings.title"),
    run: () => router.navigate(getSettingsPath(workspace.id, name)),
  }));
}

/** The projects and commands that match `text`. With no text, the newest projects and main commands. */
export function useCommands(workspaceId: string, text: string): CommandResults {
  const searchTerm = useSearchTerm(text);
  const { data: workspaces = [] } = useWholeList("listWorkspaces", {});
  const projects = useApiQuery(
    "listProjects",
    { params: { id: workspaceId }, query: { q: searchTerm, limit: MAX_PROJECT_COUNT } },
    { placeholderData: keepPreviousData, networkMode: "always" },
  );
  const workspace = workspaces.find(({ id }) => id === workspaceId);
  const foldedText = foldText(text.trim());
  const commands = [
    ...(projects.data?.items.map(createProjectCommand) ?? []),
    ...createNavigationCommands(workspaceId, workspaces),
    ...(workspace && foldedText ? createSettingsCommands(workspace) : []),
  ];

  // Projects are filtered here too, so Enter never opens a result of an earlier search.
  return {
    commands: commands.filter(({ label, detail }) =>
      [label, detail ?? ""].some((value) => foldText(value).includes(foldedText)),
    ),
    isSearching: projects.isFetching || text.trim() !== (searchTerm ?? ""),
    error: projects.error,
  };
}
