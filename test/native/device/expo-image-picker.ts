import { device, requestPermission } from "./device-state";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

async function openPicker(name, options) {
  device.openedPickers.push({ name, options });
  const uri = "file:///cache/ImagePicker/1.heic";
  device.cachedFileUris.add(uri);
  return {
    assets: [
      {
        fileName: "IMG_0001.HEIC",
        mimeType: "image/heic",
        uri,
        fileSize: 1_000,
      },
    ],
  };
}

export const requestMediaLibraryPermissionsAsync = () => requestPermission("library");
export const requestCameraPermissionsAsync = () => requestPermission("camera");
export const launchImageLibraryAsync = (options) => openPicker("library", options);
export const launchCameraAsync = (options) => openPicker("camera", options);
