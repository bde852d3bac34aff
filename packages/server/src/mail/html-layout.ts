import escapeHtml from "escape-html";
import type { MailBlock, MailImage, MailLink } from "./blocks.ts";

// Mail clients need tables and inline styles. Those that support dark mode read DARK_STYLES.
const ACCENT = "#a3218e";
const MUTED = "#62626b";
const HAIRLINE = "1px solid #e4e4e7";
const FONT = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';
const IMAGE_PLACEHOLDER = "<!--image-->";
/** Low enough to leave the button below it on a phone's first screen. */
const MAX_IMAGE_SIZE = { width: 480, height: 240 };
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page { background: #141415 !important; }
  .card { background: #202022 !important; }
  .card, .fact { border-color: #303034 !important; }
  .inset { background: #29292c !important; }
  .surround { background: #2b2b2b !important; }
  .text { color: #fafafa !important; }
  .muted { color: #a9a9b1 !important; }
  .accent { color: #ee92dd !important; }
}`;

function renderText(text: string): string {
  return escapeHtml(text).replaceAll(/\r?\n/g, "<br>");
}

function renderLink({ label, url }: MailLink): string {
  return `<a class="accent" href="${escapeHtml(url)}" style="color:${ACCENT}">${renderText(label)}</a>`;
}

function renderQuote({ text, author, link }: Extract<MailBlock, { type: "quote" }>): string {
  return `<div class="inset" style="margin:0 0 16px;padding:12px 16px;border-radius:8px;background:#f4f4f5">
${author ? `<div dir="auto" style="font-size:14px;line-height:20px;font-weight:600">${renderText(author)}</div>` : ""}
<div dir="auto">${renderText(text)}</div>
${link ? `<div style="margin-top:4px;font-size:14px">${renderLink(link)}</div>` : ""}
</div>`;
}

function renderFact({ label, value }: { label: string; value: string }): string {
  const cellStyle = `border-top:${HAIRLINE};font-size:14px;line-height:20px;vertical-align:top`;
  return `<tr>
<td class="fact muted" width="30%" style="${cellStyle};padding:8px 16px 8px 0;color:${MUTED}">${renderText(label)}</td>
<td class="fact text" style="${cellStyle};padding:8px 0">${renderText(value)}</td>
</tr>`;
}

function renderBlock(block: MailBlock): string {
  switch (block.type) {
    case "heading":
      return `<h1 style="margin:0 0 12px;padding-top:12px;font-size:22px;line-height:28px;font-weight:600">${renderText(block.text)}</h1>`;
    case "paragraph":
      return `<p style="margin:0 0 16px">${renderText(block.text)}</p>`;
    case "quote":
      return renderQuote(block);
    case "code":
      return `<p class="inset" style="margin:0 0 16px;padding:16px 8px;border-radius:8px;background:#f4f4f5;font:600 30px/36px ui-monospace,Menlo,Consolas,monospace;letter-spacing:5px;text-align:center">${renderText(block.text)}</p>`;
    case "facts":
      return `<table ${TABLE} width="100%" style="margin:0 0 16px">${block.facts.map(renderFact).join("")}</table>`;
    case "image":
      return IMAGE_PLACEHOLDER;
    case "button":
      return `<table ${TABLE} style="margin:8px 0 20px"><tr><td bgcolor="${ACCENT}" style="border-radius:8px;mso-padding-alt:12px 24px">
<a href="${escapeHtml(block.url)}" style="display:inline-block;padding:12px 24px;color:#ffffff;font-size:16px;line-height:24px;font-weight:600;text-decoration:none">${renderText(block.label)}</a>
</td></tr></table>`;
    case "footer":
      return `<p style="margin:0 0 8px">${renderText(block.text)} ${block.link ? renderLink(block.link) : ""}</p>`;
  }
}

/** Fills the place of the image block in `html`. Until then, the block shows nothing. */
export function insertImage(html: string, image: MailImage & { jpeg: Buffer }): string {
  const { label, url, aspectRatio, jpeg } = image;
  const width = Math.ceil(Math.min(MAX_IMAGE_SIZE.width, MAX_IMAGE_SIZE.height * aspectRatio));
  const markup = `<table ${TABLE} width="100%" style="margin:0 0 16px"><tr><td class="surround" align="center" style="padding:16px;border-radius:8px;background:#d9d9d9">
<a href="${escapeHtml(url)}"><img src="data:image/jpeg;base64,${jpeg.toString("base64")}" alt="${escapeHtml(label)}" width="${width}" style="display:block;width:100%;max-width:${width}px;border:0"></a>
</td></tr></table>`;
  // A function keeps a `$` in the label from being read as a replacement pattern.
  return html.replace(IMAGE_PLACEHOLDER, () => markup);
}

export function renderHtmlDocument(title: string, blocks: MailBlock[]): string {
  const bodyBlocks = blocks.filter((block) => block.type !== "footer");
  const footerBlocks = blocks.filter((block) => block.type === "footer");
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(title)}</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;background:#f7f7f8">
<table ${TABLE} width="100%"><tr><td align="center" style="padding:24px 12px">
<table ${TABLE} width="100%" style="max-width:560px;font-family:${FONT};text-align:left;word-break:break-word">
<tr><td class="accent" style="padding:0 24px 16px;color:${ACCENT};font-size:18px;font-weight:600">Cropmark</td></tr>
<tr><td class="card text" style="padding:16px 24px 12px;border:${HAIRLINE};border-radius:12px;background:#ffffff;color:#1a1a1e;font-size:16px;line-height:24px">
${bodyBlocks.map(renderBlock).join("\n")}
</td></tr>
<tr><td class="muted" style="padding:16px 24px;color:${MUTED};font-size:13px;line-height:20px">
${footerBlocks.map(renderBlock).join("\n")}
</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}
