export type RenderErrorCode =
  | "damaged"
  | "password_required"
  | "no_composite"
  | "not_pdf_compatible"
  | "unsupported_color"
  | "undefined_spot_color"
  | "linked_image"
  | "embedded_html"
  | "too_many_pages"
  | "too_many_pixels"
  | "too_many_decoded_pixels"
  | "timeout"
  | "out_of_memory"
  | "crashed";

/** The file itself cannot be rendered, so a retry would fail too. `message` is for the log. */
export class RenderError extends Error {
  override readonly name = "RenderError";
  readonly code: RenderErrorCode;

  constructor(code: RenderErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
