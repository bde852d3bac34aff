export interface Size {
  width: number;
  height: number;
}

export interface PageAddress {
  /** The file must not change while a renderer runs, because open files are cached by path. */
  filePath: string;
  /** Counts from 1. */
  pageNumber: number;
}

/** A rectangle of whole pixels within the page scaled to `pageWidth` × `pageHeight` pixels. */
export interface Region extends Size {
  left: number;
  top: number;
  pageWidth: number;
  pageHeight: number;
}

/** Interleaved 8-bit sRGB with straight alpha. The shape suits sharp's `raw` option. */
export interface Pixels extends Size {
  data: Uint8Array;
  channels: 3 | 4;
}

export interface Word {
  text: string;
  /** From 0 to 1 across the page as displayed. */
  box: Size & { x: number; y: number };
}

/** `width` and `height` follow rotation and crop: points for a PDF, otherwise pixels. */
export interface PageInfo extends Size {
  physicalSize: { widthMm: number; heightMm: number } | null;
  /** The pixel size at the highest resolution that is served. */
  fullSize: Size;
  pressView: "not_needed" | "shown" | "unavailable";
}

export interface PageView {
  /** Set when each call has a high fixed cost: tiles are then cut from blocks of this side. */
  blockSize?: number;
  renderRegion(region: Region): Promise<Pixels>;
  close?(): void;
}

export interface PageReader extends PageView {
  info: PageInfo;
  /** It has so many shapes that several processes draw it faster, though each must parse it. */
  isDense?: boolean;
  /** Only a PDF page has words. */
  readWords?(): Word[];
}

/** What every file family implements. */
export interface DocumentReader {
  pageCount: number;
  openPage(pageNumber: number): Promise<PageReader>;
  close?(): void;
}
