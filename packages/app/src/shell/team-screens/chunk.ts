// The screens that a guest never opens. The web build makes this module one separate chunk; with a
// chunk per screen, Metro would put everything that they share back into the first load.
export { BoardScreen } from "@/features/board/board-screen";
export { NotificationsScreen } from "@/features/notifications/notifications-screen";
export { NewProjectScreen } from "@/features/projects/forms/new-project-screen";
export { ProjectScreen } from "@/features/projects/screen/project-screen";
export { ReportScreen } from "@/features/reports/report-screen";
export { SettingsScreen } from "@/features/settings/settings-screen";
export { WorkspacePickerScreen } from "@/features/workspaces/workspace-picker-screen";
export { ShellLayout } from "../shell-layout";
export { SignedInLayout } from "../signed-in-layout";
