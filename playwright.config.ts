import { defineConfig } from "@playwright/test";
import {
  DESKTOP,
  getLaunchOptions,
  EAGER_SOURCE_POSITIONS_ARGUMENT,
  PHONE,
} from "./test/support/browser/chromium.ts";

export default defineConfig({
  testDir: "test/journeys",
  fullyParallel: true,
  // A journey often waits, so three keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(EAGER_SOURCE_POSITIONS_ARGUMENT),
    actionTimeout: 15_000,
    locale: "en-GB",
    timezoneId: "UTC",
    // Animation frames are costly without a GPU. The gesture and sheet journeys turn them on.
    reducedMotion: "reduce",
    // Installing the worker compiles the whole bundle. The offline journeys allow it.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
  // A journey runs at both sizes unless it is tagged for one. Each worker of a project starts
  // its own server and browser, which costs as much as three journeys.
  projects: [
    { name: "phone", use: PHONE, grepInvert: /@desktop/, workers: 2 },
    { name: "desktop", use: DESKTOP, grepInvert: /@phone/, workers: 2 },
  ],
});
