export { ShellLayout as default } from "@/shell/team-screens/screens";
