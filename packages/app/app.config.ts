import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Cropmark",
  slug: "cropmark",
  version,
  scheme: "cropmark",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.cropmark", supportsTablet: true },
  android: { package: "app.cropmark" },
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { reactCompiler: true },
};

export default config;
