export { InvitationScreen as default } from "@/features/workspaces/invitation-screen";
