export { ThemedStack as default } from "@/shell/themed-stack";
