import type { RemoteFile } from "./save-file";

export async function saveFile({ url, name }: RemoteFile): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = url;
  anchor.download = name;
  anchor.click();
}
