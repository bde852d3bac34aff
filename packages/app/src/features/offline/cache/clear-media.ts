import { Image } from "expo-image";
import { deleteDownloadedFiles } from "@/device/files/save-file";

export async function clearCachedMedia(): Promise<void> {
  deleteDownloadedFiles();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
