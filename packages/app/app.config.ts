// docs/phone-app.md describes the environment variables that this file reads.
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const ACCENT_COLOR = "#a3218e";
const APP_LINK_PREFIXES = ["/review/", "/projects/", "/invitations/", "/sign-in/"];

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = `${process.env.APP_ID || "app.cropmark"}${isDevelopment ? ".dev" : ""}`;
const presetServerUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
const appLinkHosts = presetServerUrl?.protocol === "https:" ? [presetServerUrl.hostname] : [];

// 1.2.3 becomes 1002003, so that the stores see a higher number for each release.
const buildNumber = version.split(".").reduce((total, part) => total * 1000 + Number(part), 0);

const config: ExpoConfig = {
  name: isDevelopment ? "Cropmark Dev" : "Cropmark",
  slug: "cropmark",
  version,
  scheme: isDevelopment ? "cropmark-dev" : "cropmark",
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Cropmark connects to your team’s server when it is on this network.",
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    // A backup would copy cached proofs and unsent comments to the user's cloud account.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Cropmark opens your photo library so that you can upload a design.",
        cameraPermission: "Cropmark uses the camera so that you can photograph a proof for upload.",
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#19191b" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
