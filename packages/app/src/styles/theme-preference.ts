import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

const useThemeStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: "system" }), {
    name: "cropmark.theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemePreference(): ThemePreference {
  return useThemeStore((state) => state.preference);
}

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
