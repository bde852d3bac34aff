const path = require("node:path");
const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const rootDir = path.join(__dirname, "../..");
const appDirectory = path.join(rootDir, "packages/app");

/** These packages need a device, so test/native/device holds a stand-in for each. */
const DEVICE_PACKAGES =
  "expo-(crypto|document-picker|file-system|image-picker|notifications|secure-store|sharing)|react-native-pdf";

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  const platform = preset.haste.defaultPlatform;
  const caller = {
    name: "metro",
    bundler: "jest",
    platform,
    engine: "hermes",
    supportsReactCompiler: true,
  };
  return {
    ...preset,
    rootDir,
    roots: [__dirname],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.m?[jt]sx?$": [
        `${__dirname}/support/babel-transformer.cjs`,
        { configFile: path.join(appDirectory, "babel.config.js"), caller },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      "/node_modules/(?!.*(react-native|expo|standard-navigation|uuid|@gorhom|@shopify))",
      "/node_modules/@testing-library/",
      "/babel-preset",
    ],
    moduleNameMapper: {
      "^@/(.*)$": `${appDirectory}/src/$1`,
      [`^(${DEVICE_PACKAGES})$`]: `${__dirname}/device/$1`,
      "^@react-native-community/(datetimepicker|netinfo)$": `${__dirname}/device/$1`,
      // Metro bundles the source. The CommonJS build's worklets would capture whole modules.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // expo-router's test library installs Reanimated's mock, which cannot run gestures.
      "^react-native-reanimated/mock$": `${__dirname}/support/reanimated.cjs`,
    },
    setupFilesAfterEnv: [`${__dirname}/support/setup.ts`],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(createProject),
  // The projects share transformed files only within a process.
  maxWorkers: 1,
  testTimeout: 240_000,
};
