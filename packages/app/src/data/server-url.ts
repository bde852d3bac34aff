import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { secureStorage } from "@/device/secure-storage";

const presetUrl = process.env.EXPO_PUBLIC_SERVER_URL;

// Stored beside the session: iOS keeps both across a reinstall, so a token never meets another server.
const useServerStore = create(
  persist(() => ({ url: presetUrl ? new URL(presetUrl).origin : "" }), {
    name: "cropmark.server",
    storage: createJSONStorage(() => secureStorage),
  }),
);

export const canChangeServer: boolean = true;

/** The server's origin, or an empty string until the user has entered one. */
export function useServerUrl(): string {
  return useServerStore((state) => state.url);
}

export function getServerUrl(): string {
  return useServerStore.getState().url;
}

export function setServerUrl(url: string): void {
  useServerStore.setState({ url });
}
