// Expo Router tells two links apart only when `[token]` is a navigator's whole route name.
export { ThemedStack as default } from "@/shell/themed-stack";
