export interface MailLink {
  label: string;
  url: string;
}

/** A JPEG in storage, which is read and attached when the mail is sent. */
export interface MailImage extends MailLink {
  storageKey: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Every string is plain text. The layout escapes it. A mail has at most one image. */
export type MailBlock =
  | { type: "heading"; text: string }
  | { type: "paragraph"; text: string }
  | { type: "quote"; text: string; author?: string; link?: MailLink }
  | { type: "code"; text: string }
  | { type: "facts"; facts: { label: string; value: string }[] }
  | ({ type: "image" } & MailImage)
  | ({ type: "button" } & MailLink)
  | { type: "footer"; text: string; link?: MailLink };
