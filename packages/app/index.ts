import "@expo/metro-runtime";
import "@/data/configure-zod";
import "@/styles/unistyles";
import "@/i18n/i18n";
import { createSocketRealtime } from "@cropmark/client/socket-realtime";
import { sendWithFetch } from "@cropmark/client/transport";
import { registerRootComponent } from "expo";
import { createAppRoot } from "@/app-root";
import { uploadFile } from "@/device/files/upload";

registerRootComponent(
  createAppRoot({
    transport: { send: sendWithFetch, upload: uploadFile },
    createRealtime: createSocketRealtime,
  }),
);
