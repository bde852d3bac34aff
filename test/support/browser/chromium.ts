import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const USUAL_PATHS = [
  "/usr/bin/chromium",
  "/snap/bin/chromium",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

const DISABLED_FEATURES = [
  // Each starts a process for every window, even a headless one.
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // The switch replaces Playwright's, so its list is repeated.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

/** Without it, the inspector's first stack trace makes V8 parse the whole bundle a second time. */
export const EAGER_SOURCE_POSITIONS_ARGUMENT = "--js-flags=--no-enable-lazy-source-positions";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
};

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

function findChromium() {
  const commandPaths = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)));
  const executablePath = [...commandPaths, ...USUAL_PATHS, chromium.executablePath()].find(
    existsSync,
  );
  if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export function getLaunchOptions(...extraArguments: string[]) {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
      ...extraArguments,
    ],
  };
}
