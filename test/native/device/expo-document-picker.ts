import { device } from "./device-state";

export async function getDocumentAsync(options) {
  device.openedPickers.push({ name: "files", options });
  const uri = "file:///cache/DocumentPicker/1.pdf";
  device.cachedFileUris.add(uri);
  return {
    assets: [{ name: "label.pdf", mimeType: "application/pdf", uri, size: 2_000 }],
  };
}
