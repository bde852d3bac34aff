/**
 * React Native's own View, for styles that hold measured or camera-dependent values. It takes no
 * themed styles. Unistyles replaces an imported View with one that, on the web, turns each
 * distinct style into a CSS rule, and each new rule restyles the whole document.
 */
export { View as InlineView } from "react-native";
