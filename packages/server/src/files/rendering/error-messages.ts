import { ApiError } from "@cropmark/contract/http/errors";
import { RenderError, type RenderErrorCode } from "@cropmark/render/render-error";

/** Each names the cause, then the fix. */
export const RENDER_ERROR_MESSAGES: Record<RenderErrorCode, string> = {
  damaged: "This file is damaged or incomplete. Export it again and upload the new copy.",
  password_required: "This PDF needs a password. Export it without one and upload it again.",
  no_composite:
    "This Photoshop file has no composite image. Save it with “Maximize Compatibility” on, or export a PDF or TIFF, and upload it again.",
  not_pdf_compatible:
    "This Illustrator file is not PDF-compatible. Save it with “Create PDF Compatible File” on, or export a PDF, and upload it again.",
  unsupported_color:
    "This file’s colour mode, such as Duotone, Multichannel or HDR, can’t be shown accurately. Export a PDF, or an RGB or CMYK copy, and upload that.",
  undefined_spot_color:
    "This file uses a spot ink but doesn’t say what colour it is. Export it as PDF/X-4, or convert the ink to CMYK, and upload that.",
  linked_image:
    "This SVG links to a picture that isn’t inside it. Embed its pictures, or export a PDF, and upload it again.",
  embedded_html:
    "This SVG holds text or a gradient as HTML, which can’t be shown. Export it as a PDF and upload that.",
  too_many_pages: "This file is over the limit of 2,000 pages. Split it and upload the parts.",
  too_many_pixels:
    "This picture is over the limit of 500 megapixels. Export a smaller copy and upload that.",
  too_many_decoded_pixels:
    "This picture is over the limit of 200 megapixels for its format. Export a smaller copy or a flattened TIFF and upload that.",
  timeout:
    "This page took longer than the limit of 120 seconds to draw. Flatten or simplify the artwork and upload it again.",
  out_of_memory:
    "This page needs more than the limit of 2 GB of memory to draw. Flatten or simplify the artwork and upload it again.",
  crashed: "This file could not be drawn. Export it again and upload the new copy.",
};

export function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof RenderError)) throw error;
  throw new ApiError({ code: "render_failed", message: RENDER_ERROR_MESSAGES[error.code] });
}
