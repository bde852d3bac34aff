export { UnsubscribeScreen as default } from "@/features/notifications/unsubscribe-screen";
