import { readHeifProfile, readPngProfile } from "../../color/declared-profile.ts";
import type { DocumentReader } from "../reader.ts";
import { createRasterPage } from "./raster-page.ts";
import { openSharpSource } from "./sharp-source.ts";

function readDeclaredProfile(head: Buffer): Buffer | undefined {
  if (head.toString("latin1", 1, 4) === "PNG") return readPngProfile(head);
  return head.toString("latin1", 4, 8) === "ftyp" ? readHeifProfile(head) : undefined;
}

/** Reads JPEG, PNG, WebP, GIF and AVIF. `head` is the start of the file. */
export function openImage(filePath: string, head: Buffer): DocumentReader {
  return {
    pageCount: 1,
    openPage: async () => {
      const source = await openSharpSource(filePath);
      const profile = source.format.profile ?? readDeclaredProfile(head);
      return createRasterPage({ ...source, format: { ...source.format, profile } });
    },
  };
}
