export { CrashScreen as ErrorBoundary } from "@/shell/root/crash-screen";
export { RootLayout as default } from "@/shell/root/root-layout";
