export { CodeScreen as default } from "@/features/accounts/sign-in/code-screen";
