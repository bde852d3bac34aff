import { describe, expect, test } from "vitest";
import {
  buildPdf,
  PdfStreamSource,
  shouldTestPressView,
} from "../../../../../../test/support/render/pdf-files.ts";
import { expectColor, PROCESS_CYAN } from "../../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview } = setUpRenderer();

const FILL = "0 0 100 10 re f";

/** Paints over the page with a colourless ink, which hides the page unless it overprints. */
const VARNISH = `/Overprint gs /Varnish cs 1 scn ${FILL}`;

function createInk(name, C1) {
  return [
    "Separation",
    name,
    "DeviceCMYK",
    { FunctionType: 2, Domain: [0, 1], N: 1, C0: [0, 0, 0, 0], C1 },
  ];
}

const Sky = createInk("Sky", [1, 0, 0, 0]);
const Varnish = createInk("Varnish", [0, 0, 0, 0]);

const Swatch = new PdfStreamSource(`/Sky cs 1 scn ${FILL}`, {
  PatternType: 1,
  PaintType: 1,
  TilingType: 1,
  BBox: [0, 0, 20, 10],
  XStep: 20,
  YStep: 10,
  Resources: { ColorSpace: { Sky } },
});

const discardInkTint = new PdfStreamSource("{ 5 4 roll pop }", {
  FunctionType: 4,
  Domain: [0, 1, 0, 1, 0, 1, 0, 1, 0, 1],
  Range: [0, 1, 0, 1, 0, 1, 0, 1],
});
const Monotone = new PdfStreamSource(Uint8Array.of(0), {
  Subtype: "Image",
  Width: 1,
  Height: 1,
  BitsPerComponent: 8,
  ColorSpace: [
    "Indexed",
    ["DeviceN", ["Sky", "None", "None", "None", "None"], "DeviceCMYK", discardInkTint],
    0,
    new PdfStreamSource(Uint8Array.of(255, 255, 0, 0, 0)),
  ],
});
const MONOTONE = "q 100 0 0 10 0 0 cm /Monotone Do Q";

async function renderColor({ content, encryption = undefined, ...resources }) {
  const Resources = { ...resources, ExtGState: { Overprint: { op: true, OPM: 1 } } };
  const pages = [{ content, MediaBox: [0, 0, 100, 10], Resources }];
  return (await renderPreview(await buildPdf({ pages, encryption }))).picture.getColor();
}

describe.runIf(shouldTestPressView)("press view", () => {
  test.each([
    ["a plain file", undefined],
    ["an encrypted file", { ownerPassword: "owner" }],
  ])("shows a spot ink that only a pattern uses, in %s", async (_description, encryption) => {
    const color = await renderColor({
      content: `/Pattern cs /Swatch scn ${FILL} ${VARNISH}`,
      Pattern: { Swatch },
      ColorSpace: { Varnish },
      encryption,
    });

    expectColor(color, PROCESS_CYAN);
  });

  test("shows a monotone image under overprinting white", async () => {
    const content = `${MONOTONE} /Overprint gs 0 0 0 0 k ${FILL}`;

    expectColor(await renderColor({ content, XObject: { Monotone } }), PROCESS_CYAN);
  });

  test("takes a monotone image's ink from a swatch of the same name", async () => {
    const color = await renderColor({
      content: `${MONOTONE} ${VARNISH}`,
      XObject: { Monotone },
      ColorSpace: { Sky, Varnish },
    });

    expectColor(color, PROCESS_CYAN);
  });

  test("fails when an ink without a colour meets another spot ink", async () => {
    const page = {
      content: `${MONOTONE} ${VARNISH}`,
      XObject: { Monotone },
      ColorSpace: { Varnish },
    };

    await expect(renderColor(page)).rejects.toMatchObject({ code: "undefined_spot_color" });
  });
});
