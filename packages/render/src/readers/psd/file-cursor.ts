import { fstatSync, readSync } from "node:fs";
import { RenderError } from "../../render-error.ts";

export interface FileCursor {
  /** Reads the next bytes into a new buffer. */
  readBytes(byteCount: number): Buffer;
  /** Reads the next bytes into `buffer`. */
  fillBuffer(buffer: Buffer): Buffer;
  skipBytes(byteCount: number): void;
  getPosition(): number;
}

/** Reads a file from front to back. A read past its end throws RenderError. */
export function createFileCursor(descriptor: number): FileCursor {
  const { size: fileSize } = fstatSync(descriptor);
  let position = 0;

  function checkRemaining(byteCount: number): void {
    if (position + byteCount > fileSize) {
      throw new RenderError("damaged", `The file ends at byte ${fileSize}, inside a section`);
    }
  }

  function fillBuffer(buffer: Buffer): Buffer {
    checkRemaining(buffer.length);
    position += readSync(descriptor, buffer, { position });
    return buffer;
  }

  return {
    fillBuffer,
    readBytes: (byteCount) => {
      checkRemaining(byteCount);
      return fillBuffer(Buffer.alloc(byteCount));
    },
    skipBytes: (byteCount) => {
      position += byteCount;
    },
    getPosition: () => position,
  };
}
