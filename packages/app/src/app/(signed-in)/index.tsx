export { HomeRedirect as default } from "@/features/workspaces/home-redirect";
