import {
  checkFileSize,
  withStoredOriginal,
  type StoredOriginal,
} from "../../files/uploads/store-original.ts";
import { getUrlFileName, withDownload } from "../../outbound/download.ts";
import type { Services } from "../../services.ts";
import { fitText } from "../fit-text.ts";

const MAX_FILE_NAME_LENGTH = 255;
const PARALLEL_DOWNLOADS_PER_SENDER = 4;

/** A failed download is retried for about ten minutes. */
export const MAX_DOWNLOAD_ATTEMPTS = 7;

export interface RemoteFile {
  url: string;
  fileName?: string | null;
}

export interface DownloadedFile {
  original: StoredOriginal;
  fileName: string;
}

/** A hint that a URL names artwork. The file's real type comes from its bytes. */
export function hasArtworkExtension(fileName: string): boolean {
  return /\.(ai|avif|eps|gif|hei[cf]|jpe?g|pdf|png|ps[bd]|svg|tiff?|webp)$/i.test(fileName);
}

export function getRemoteFileName({ url, fileName }: RemoteFile): string {
  return fitText(fileName ?? getUrlFileName(url), MAX_FILE_NAME_LENGTH) || "Artwork";
}

/** Keeps one project's downloads in order, and one sender from occupying every worker. */
export function getDownloadQueueName(senderId: string, projectId: string): string {
  const shardIndex = Number.parseInt(projectId.slice(-2), 16) % PARALLEL_DOWNLOADS_PER_SENDER;
  return `downloads:${senderId}:${shardIndex}`;
}

/** Stores the file under an upload's limits. It is removed again unless `commit` adds a version. */
export function downloadOriginal(
  services: Services,
  { url, fileName, commit }: RemoteFile & { commit(file: DownloadedFile): Promise<void> },
): Promise<void> {
  return withDownload(services.settings, {
    url,
    consume(download) {
      checkFileSize(download.declaredSizeBytes);
      const name = getRemoteFileName({ url, fileName: fileName ?? download.fileName });
      return withStoredOriginal(services, {
        content: download.content,
        commit: (original) => commit({ original, fileName: name }),
      });
    },
  });
}
