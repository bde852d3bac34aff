import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createPng } from "../../../../../test/support/artwork.ts";
import {
  NOISE_SAMPLES,
  RAW_FORMAT,
  truncateData,
} from "../../../../../test/support/render/pdf-images.ts";
import { BLUE, expectColor, RED } from "../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const FULL_SIZE = 'width="100" height="100"';
const RED_SQUARE = `<rect ${FULL_SIZE} fill="red"/>`;
const redPng = (await createPng({ color: "red" })).toString("base64");

function createSvg(content, attributes = 'viewBox="0 0 100 100"') {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

async function renderText(text, attributes = "") {
  const svg = createSvg(
    `<text y="20" font-size="20" ${attributes}>${text}</text>`,
    'viewBox="0 0 200 25"',
  );
  return (await renderPreview(svg)).picture;
}

test.each([
  [
    "Illustrator's entities",
    `<!DOCTYPE svg [<!ENTITY ns "http://www.w3.org/2000/svg"><!ENTITY st0 "fill:red">]><svg xmlns="&ns;" ${FULL_SIZE}><rect ${FULL_SIZE} style="&st0;"/></svg>`,
  ],
  ["no namespace", `<svg ${FULL_SIZE}>${RED_SQUARE}</svg>`],
  ["UTF-16", Buffer.from(`\uFEFF${createSvg(RED_SQUARE)}`, "utf16le")],
  [
    "CSS variables",
    createSvg(
      `<style>:root{--a:red;--b:var(--a)}rect{fill:var(--b,blue)}</style><rect ${FULL_SIZE}/>`,
    ),
  ],
  ["a CSS background", createSvg("", `${FULL_SIZE} style="background-color: rgb(255, 0, 0)"`)],
  [
    "an embedded picture",
    createSvg(`<image ${FULL_SIZE} xlink:href="data:image/png;base64,${redPng}"/>`),
  ],
  [
    "a hidden linked picture",
    createSvg(`${RED_SQUARE}<g display="none"><image href="sketch.png"/></g>`),
  ],
  [
    "HTML with a fallback",
    createSvg(
      `<switch><foreignObject requiredExtensions="x">A</foreignObject>${RED_SQUARE}</switch>`,
    ),
  ],
  [
    "a pattern whose origin is far away",
    createSvg(
      `<pattern id="p" ${FULL_SIZE} patternUnits="userSpaceOnUse" patternTransform="translate(-13299.3 -3214.2) scale(.2 -.2)">${RED_SQUARE}</pattern><rect ${FULL_SIZE} fill="url(#p)"/>`,
    ),
  ],
])("shows an SVG with %s", async (_description, svg) => {
  expectColor((await renderPreview(svg)).picture.getColor(), RED);
});

test.each(["png", "jpeg"])("a truncated embedded %s fails as damaged", async (format) => {
  const image = await sharp(NOISE_SAMPLES, { raw: RAW_FORMAT }).toFormat(format).toBuffer();
  const url = `data:image/${format};base64,${truncateData(image).toString("base64")}`;

  const rendering = renderPreview(createSvg(`<image ${FULL_SIZE} href="${url}"/>`));

  await expect(rendering).rejects.toMatchObject({ code: "damaged" });
});

test("text in an encoding that the file does not declare fails as damaged", async () => {
  const svg = Buffer.from(createSvg('<text y="20">Café</text>'), "latin1");

  await expect(renderPreview(svg)).rejects.toMatchObject({ code: "damaged" });
});

test.each([
  ["WebP", (image) => image.webp({ lossless: true })],
  ["GIF", (image) => image.gif()],
  ["JPEG with the wrong label", (image) => image.jpeg({ quality: 100 })],
  ["Display P3 PNG", (image) => image.withIccProfile("p3").png()],
])("shows an embedded %s", async (_description, encode) => {
  const image = sharp({
    create: { width: 8, height: 8, channels: 3, background: "rgb(200,80,60)" },
  });
  const data = (await encode(image).toBuffer()).toString("base64");
  const svg = createSvg(
    `<image width="100" height="10" xlink:href="data:image/png;base64,${data}"/>`,
    'viewBox="0 0 100 10"',
  );

  expectColor((await renderPreview(svg)).picture.getColor(), [200, 80, 60]);
});

test.each([
  [
    "an HTML gradient",
    createSvg('<foreignObject><div style="background:conic-gradient(red,blue)"/></foreignObject>'),
    "embedded_html",
  ],
  ["a damaged picture", createSvg('<image href="data:image/png;base64,AAAA"/>'), "damaged"],
  ["a linked picture", createSvg('<image href="photo.png"/>'), "linked_image"],
  ["HTML text", createSvg("<foreignObject><p>Sale</p></foreignObject>"), "embedded_html"],
  ["an impossible size", createSvg(RED_SQUARE, 'width="1e30" height="1e30"'), "damaged"],
  ["no end", createSvg(RED_SQUARE).slice(0, -10), "damaged"],
])("an SVG with %s fails", async (_description, svg, code) => {
  await expect(renderPreview(svg)).rejects.toMatchObject({ code });
});

test.each([
  ['viewBox="0 0 40 10"', { width: 40, height: 10, physicalSize: null }],
  ['viewBox="0 0 40 10" width="100%"', { width: 40, height: 10 }],
  ['viewBox="0 0 40 10" height="20px"', { width: 80, height: 20 }],
  [
    'width="4in" height="72pt"',
    {
      width: 384,
      height: 96,
      fullSize: { width: 9600 },
      physicalSize: { widthMm: expect.closeTo(101.6) },
    },
  ],
])("measures a root with %s", async (attributes, expectedInfo) => {
  expect((await renderPreview(createSvg("", attributes))).info).toMatchObject(expectedInfo);
});

describe("text", () => {
  test.each([
    ["Latin", "Ło", "Wi"],
    ["Chinese", "中文", "设计"],
    ["Korean", "한글", "시안"],
    ["Arabic", "لا", "شس"],
    ["emoji", "🍋", "🎉"],
  ])("in %s has its own glyphs when the font is missing", async (_script, text, otherText) => {
    const picture = await renderText(text, 'font-family="Missing"');
    const otherPicture = await renderText(otherText, 'font-family="Missing"');

    expect(picture.getInkCoverage()).toBeGreaterThan(0.003);
    expect(picture.getInkCoverage()).not.toBe(otherPicture.getInkCoverage());
  });

  test.each([
    ["Helvetica", "Arimo"],
    ["Missing, serif", "Tinos"],
    ["'Courier New'", "Cousine"],
  ])("in %s is set in %s", async (family, substitute) => {
    const picture = await renderText("Proof", `font-family="${family}"`);
    const expected = await renderText("Proof", `font-family="${substitute}"`);

    expect(picture.data.equals(expected.data)).toBe(true);
  });

  test.each(["Missing", "sans-serif", "serif"])("in %s follows a path", async (family) => {
    const text = `<text font-family="${family}"><textPath href="#p">Proof</textPath></text>`;

    const { picture } = await renderPreview(createSvg(`<path id="p" d="M0 50H100"/>${text}`));

    expect(picture.getInkCoverage()).toBeGreaterThan(0.005);
  });
});

describe("tiles", () => {
  test("show the matching part of the artwork", async () => {
    const svg = createSvg(
      `${RED_SQUARE}<rect x="50" y="25" ${FULL_SIZE} fill="blue"/>`,
      'viewBox="0 0 100 100" style="width:100%;height:auto"',
    );
    const { renderTile } = await renderPreview(svg);

    const tile = await renderTile({ left: 2048 - 256, top: 1024 - 256 });

    expectColor(tile.getColor(0.499, 0.499), RED);
    expectColor(tile.getColor(0.5, 0.5), BLUE);
  });

  test.each([
    '<rect x="960" y="96" width="1920" height="192"',
    '<ellipse cx="1920" cy="192" rx="960" ry="96"',
    '<path transform="translate(960 96)" d="M0 0h1920v192H0z"',
  ])("reach 2,400 dpi at the edge of a picture in %s", async (shape) => {
    const picture = `<image transform="scale(.1)" width="10" height="10" preserveAspectRatio="none" href="data:image/png;base64,${redPng}"/>`;
    const pattern = `<pattern id="p" patternContentUnits="objectBoundingBox" width="1" height="1">${picture}</pattern>`;
    const svg = createSvg(`${shape} fill="url(#p)"/>${pattern}`, 'width="40in" height="4in"');
    const { info, renderTile } = await renderPreview(svg);

    const tile = await renderTile({ left: 72_000 - 8, top: 4800 - 8, width: 16, height: 16 });

    expect(info.fullSize.width).toBe(96_000);
    expectColor(tile.getColor(6 / 16), RED);
    expect(tile.getColor(9 / 16)[3]).toBe(0);
  });

  test("have no seam inside a blur", async () => {
    const filter =
      '<filter id="f" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="1"/></filter>';
    const shape = '<g transform="scale(2)"><rect width="12.5" height="12" class="soft"/></g>';
    const svg = createSvg(`<style>.soft{filter:url(#f)}</style>${filter}${shape}`);
    const { renderTile } = await renderPreview(svg);

    const leftTile = await renderTile({ left: 512, top: 256 });
    const rightTile = await renderTile({ left: 1024, top: 256 });

    expectColor(leftTile.getColor(1, 0.5), [0, 0, 0, 128]);
    expectColor(rightTile.getColor(0, 0.5), [0, 0, 0, 128]);
  });
});
