export { NotificationsScreen as default } from "@/shell/team-screens/screens";
