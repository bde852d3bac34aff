export { SignedInLayout as default } from "@/shell/team-screens/screens";
