export { WorkspacePickerScreen as default } from "@/shell/team-screens/screens";
