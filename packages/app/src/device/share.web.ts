import { copyText } from "./clipboard";
import type { SharedLink } from "./share";

export const canShareLink: boolean = "share" in navigator;

export async function shareLink(link: SharedLink): Promise<void> {
  try {
    await navigator.share(link);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) await copyText(link.url);
  }
}
