export interface MailLink {
  label: string;
  url: string;
}

/** Every string is plain text. The layout escapes it. */
export type MailBlock =
  | { type: "heading"; text: string }
  | { type: "paragraph"; text: string }
  | { type: "quote"; text: string; author?: string; link?: MailLink }
  | { type: "code"; text: string }
  | { type: "facts"; facts: { label: string; value: string }[] }
  | ({ type: "button" } & MailLink)
  | { type: "footer"; text: string; link?: MailLink };
