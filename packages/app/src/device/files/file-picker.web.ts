import { getDocumentAsync } from "expo-document-picker";
import type { FileSource, PickedFile, PickOptions } from "./file-picker";

// A mobile browser's file dialog offers the photo library and the camera itself.
export const FILE_SOURCES: readonly FileSource[] = ["files"];

export function toPickedFiles(files: ArrayLike<File>): PickedFile[] {
  return Array.from(files, (file) => ({
    name: file.name,
    mimeType: file.type,
    source: file,
    sizeBytes: file.size,
  }));
}

export async function pickFiles({ multiple }: PickOptions): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple, base64: false });
  return toPickedFiles(output ?? []);
}

// A browser reads a chosen file in place, and makes no copy.

export function deletePickedCopy(_file: PickedFile): void {}

export function deleteAllPickedCopies(): void {}
