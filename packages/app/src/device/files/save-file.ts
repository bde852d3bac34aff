import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Path separators, and what expo-file-system leaves unescaped although Android's URI refuses it. */
const UNSAFE_NAME_PATTERN = /[/\\[\]|^]/g;

export interface RemoteFile {
  /** An absolute URL that needs no Authorization header. */
  url: string;
  name: string;
  mimeType?: string;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "downloads");
}

/**
 * Downloads a file and opens the system share sheet, which offers saving it and sending it. A
 * browser saves it as a download. Rejects when the download fails.
 */
export async function saveFile({ url, name, mimeType }: RemoteFile): Promise<void> {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, name.replaceAll(UNSAFE_NAME_PATTERN, "-"));
  const file = await File.downloadFileAsync(url, destination, { idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function deleteDownloadedFiles(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
  // react-native-pdf downloads each previewed report into the cache directory itself.
  for (const entry of Paths.cache.list()) if (entry.name.endsWith(".pdf")) entry.delete();
}
