export { WorkspacePickerScreen as default } from "@/features/workspaces/workspace-picker-screen";
