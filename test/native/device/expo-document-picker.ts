import { device } from "./device-state";

export async function getDocumentAsync(options) {
  device.openedPickers.push({ name: "files", options });
  return {
    assets: [
      { name: "label.pdf", mimeType: "application/pdf", uri: "file:///cache/1.pdf", size: 2_000 },
    ],
  };
}
