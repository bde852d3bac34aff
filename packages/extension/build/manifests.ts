import { version } from "../package.json";

const NAME = "Cropmark";

export const figmaManifest = {
  name: NAME,
  // Figma assigns an id when a plugin is published. Until then any id scopes its storage.
  id: "cropmark",
  api: "1.0.0",
  editorType: ["figma"],
  main: "sandbox.js",
  ui: "index.html",
  documentAccess: "dynamic-page",
  networkAccess: {
    allowedDomains: ["*"],
    reasoning: "Each team hosts its own Cropmark server, whose address the user enters.",
  },
};

export const UXP_HOSTS = {
  photoshop: { app: "PS", minVersion: "24.1.0" },
  indesign: { app: "ID", minVersion: "18.5.0" },
};

export function createUxpManifest(hostName: keyof typeof UXP_HOSTS): object {
  return {
    manifestVersion: 5,
    id: `app.cropmark.${hostName}`,
    name: NAME,
    version,
    main: "index.html",
    host: UXP_HOSTS[hostName],
    entrypoints: [
      {
        type: "panel",
        id: "projects",
        label: { default: NAME },
        minimumSize: { width: 280, height: 320 },
        preferredDockedSize: { width: 320, height: 600 },
        preferredFloatingSize: { width: 320, height: 600 },
      },
    ],
    requiredPermissions: {
      network: { domains: "all" },
      localFileSystem: "plugin",
      launchProcess: { schemes: ["https", "http"], extensions: [] },
    },
  };
}
