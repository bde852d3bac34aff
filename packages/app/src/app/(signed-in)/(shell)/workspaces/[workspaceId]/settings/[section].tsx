export { SettingsScreen as default } from "@/shell/team-screens/screens";
