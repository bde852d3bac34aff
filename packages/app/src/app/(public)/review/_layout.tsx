// Expo Router tells two links apart only when `[token]` is a navigator's whole route name.
export { ScreenStack as default } from "@/shell/screen-stack";
