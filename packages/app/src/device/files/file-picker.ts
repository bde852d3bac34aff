import type { UploadFile } from "@cropmark/client/transport";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { showToast } from "@/components/ui/overlays/toast";

export type FileSource = "library" | "camera" | "files";

export interface PickedFile extends UploadFile {
  sizeBytes: number;
}

export interface PickOptions {
  source: FileSource;
  multiple: boolean;
}

export const FILE_SOURCES: readonly FileSource[] = ["library", "camera", "files"];

/** The pickers copy each chosen file into these subdirectories of the cache. */
const COPY_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker"];

/** All three options are required for the picker to copy the original without recompressing it. */
const ORIGINAL_IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function pickDocuments(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple });
  return (assets ?? []).map(({ name, mimeType, uri, size }) => ({
    name,
    mimeType,
    source: uri,
    sizeBytes: size ?? new File(uri).size,
  }));
}

async function pickImages(source: "library" | "camera", multiple: boolean): Promise<PickedFile[]> {
  const isCamera = source === "camera";
  const permission = isCamera
    ? await ImagePicker.requestCameraPermissionsAsync()
    : await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) {
    const shouldOpenFiles = await confirm({
      title: t(`common.filePicker.denied.${source}.title`),
      message: t(`common.filePicker.denied.${source}.message`),
      confirmLabel: t("common.filePicker.files"),
    });
    return shouldOpenFiles ? pickDocuments(multiple) : [];
  }

  const { assets } = isCamera
    ? await ImagePicker.launchCameraAsync(ORIGINAL_IMAGE_OPTIONS)
    : await ImagePicker.launchImageLibraryAsync({
        ...ORIGINAL_IMAGE_OPTIONS,
        allowsMultipleSelection: multiple,
      });
  return (assets ?? []).map(({ fileName, mimeType, uri, fileSize }) => ({
    name: fileName ?? new File(uri).name,
    mimeType,
    source: uri,
    sizeBytes: fileSize ?? new File(uri).size,
  }));
}

/** Opens a system picker, requesting permission first. Resolves to no files when it is cancelled. */
export async function pickFiles({ source, multiple }: PickOptions): Promise<PickedFile[]> {
  try {
    return await (source === "files" ? pickDocuments(multiple) : pickImages(source, multiple));
  } catch {
    // The pickers reject when a cloud file cannot be downloaded or the device has no camera.
    showToast(t("common.filePicker.failed"), { tone: "danger" });
    return [];
  }
}

/** Deletes the picker's copy of a file. It never deletes anything outside the app's cache. */
export function deletePickedCopy({ source }: PickedFile): void {
  if (typeof source !== "string" || !source.startsWith(Paths.cache.uri)) return;
  const copy = new File(source);
  if (copy.exists) copy.delete();
}

export function deleteAllPickedCopies(): void {
  for (const name of COPY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
