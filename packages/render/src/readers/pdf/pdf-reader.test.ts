import { PDFString } from "@cantoo/pdf-lib";
import { describe, expect, test } from "vitest";
import { createPdf } from "../../../../../test/support/artwork.ts";
import {
  buildPdf,
  PdfIndirectSource,
  PdfStreamSource,
  shouldTestPressView,
} from "../../../../../test/support/render/pdf-files.ts";
import {
  BLACK,
  expectColor,
  PROCESS_CYAN,
  RED,
  WHITE,
} from "../../../../../test/support/render/picture.ts";
import { setUpRenderer } from "../../../../../test/support/render/test-renderer.ts";
import { createGammaProfile } from "../../color/rgb-profile.ts";

const { renderPreview } = setUpRenderer();

const CYAN_FILL = "1 0 0 0 k 0 0 100 100 re f";
const HELVETICA = {
  Type: "Font",
  Subtype: "Type1",
  BaseFont: "Helvetica",
  Encoding: "WinAnsiEncoding",
};

const GRAY_FILL = ".5 .5 .5 rg 0 0 100 100 re f";
const LINEAR_RGB_RESOURCES = {
  ColorSpace: { DefaultRGB: ["ICCBased", new PdfStreamSource(createGammaProfile(1), { N: 3 })] },
  XObject: {
    Form: new PdfStreamSource(GRAY_FILL, {
      Subtype: "Form",
      BBox: [0, 0, 100, 100],
      Resources: {},
    }),
    Image: new PdfStreamSource(Uint8Array.of(128, 128, 128), {
      Subtype: "Image",
      Width: 1,
      Height: 1,
      BitsPerComponent: 8,
      ColorSpace: "DeviceRGB",
    }),
  },
  Shading: {
    Gray: {
      ShadingType: 2,
      ColorSpace: "DeviceRGB",
      Coords: [0, 0, 100, 0],
      Function: { FunctionType: 2, Domain: [0, 1], N: 1, C0: [0, 0, 0], C1: [1, 1, 1] },
    },
  },
};

function createTextPage(text, font = HELVETICA) {
  return { content: `BT /F 40 Tf 0 40 Td ${text} Tj ET`, Resources: { Font: { F: font } } };
}

function createCjkFont(ordering, Encoding) {
  const CIDSystemInfo = {
    Registry: PDFString.of("Adobe"),
    Ordering: PDFString.of(ordering),
    Supplement: 2,
  };
  const font = { Type: "Font", BaseFont: "Missing" };
  const FontDescriptor = { Type: "FontDescriptor", FontName: "Missing", Flags: 4 };
  const descendant = { ...font, Subtype: "CIDFontType0", CIDSystemInfo, FontDescriptor };
  return { ...font, Subtype: "Type0", Encoding, DescendantFonts: [descendant] };
}

describe.each([
  { view: "screen view", baseCatalog: {}, isEnabled: true },
  {
    view: "press view",
    baseCatalog: { OutputIntents: [{ S: "GTS_PDFX" }] },
    isEnabled: shouldTestPressView,
  },
])("in $view", ({ baseCatalog, isEnabled }) => {
  async function renderPage(page, { catalog, encryption } = {}) {
    // A narrow strip through the middle keeps the preview, and so the test, small.
    const pages = [{ CropBox: page.MediaBox ?? [0, 40, 100, 60], ...page }];
    const options = { pages, catalog: { ...baseCatalog, ...catalog }, encryption };
    return renderPreview(await buildPdf(options));
  }

  describe.runIf(isEnabled)("a page", () => {
    test("shows untagged CMYK as the other formats do", async () => {
      expectColor((await renderPage({ content: CYAN_FILL })).picture.getColor(), PROCESS_CYAN);
    });

    test.each([
      [0, { width: 80, height: 40 }, [0.25, 0.75]],
      [90, { width: 40, height: 80 }, [0.25, 0.25]],
      [180, { width: 80, height: 40 }, [0.75, 0.25]],
      [270, { width: 40, height: 80 }, [0.75, 0.75]],
    ])("follows an offset CropBox rotated by %i°", async (Rotate, expectedSize, [x, y]) => {
      const dot = "1 0 0 0 k 29.75 39.75 0.5 0.5 re f";

      const { info, picture, renderTile } = await renderPage({
        content: dot,
        CropBox: [10, 30, 90, 70],
        Rotate,
      });
      const tile = await renderTile({
        left: x * info.fullSize.width - 256,
        top: y * info.fullSize.height - 256,
      });

      expect(info).toMatchObject(expectedSize);
      expectColor(picture.getColor(x, y), PROCESS_CYAN);
      expectColor(tile.getColor(), PROCESS_CYAN);
      expectColor(tile.getColor(0.45, 0.45), WHITE);
    });

    test("is scaled by its UserUnit", async () => {
      const { info, picture } = await renderPage({
        content: "1 0 0 0 k 50 50 50 50 re f",
        UserUnit: 7.2,
      });

      expect(info.physicalSize.widthMm).toBeCloseTo(254);
      expectColor(picture.getColor(0.51, 0.49), PROCESS_CYAN);
      expectColor(picture.getColor(0.49, 0.51), WHITE);
    });

    test("keeps a long diagonal in place at the highest zoom on a 2 m sheet", async () => {
      const content = "1 0 0 0 k 0 0 m 5600 2800 l 5600 0 l f";
      const { info, renderTile } = await renderPage({ content, MediaBox: [0, 0, 5600, 2800] });
      const left = Math.round(0.1 * info.fullSize.width) - 256;
      const top = Math.round(0.9 * info.fullSize.height) - 256;

      const tile = await renderTile({ left, top });

      expectColor(tile.getColor(0.5, 0.49), WHITE);
      expectColor(tile.getColor(0.5, 0.51), PROCESS_CYAN);
    });

    test("opens when only its permissions are encrypted", async () => {
      const encryption = { ownerPassword: "owner", permissions: { printing: false } };

      const { picture } = await renderPage({ content: CYAN_FILL }, { encryption });

      expectColor(picture.getColor(), PROCESS_CYAN);
    });

    test("hides a layer that is off by default", async () => {
      const layer = new PdfIndirectSource({ Type: "OCG", Name: PDFString.of("Dieline") });
      const page = {
        content: `/OC /Layer BDC ${CYAN_FILL} EMC`,
        Resources: { Properties: { Layer: layer } },
      };
      const catalog = { OCProperties: { OCGs: [layer], D: { OFF: [layer] } } };

      expectColor((await renderPage(page, { catalog })).picture.getColor(), WHITE);
    });

    test("follows visibility expressions over its layers", async () => {
      const [on, off] = ["English", "French"].map(
        (name) => new PdfIndirectSource({ Type: "OCG", Name: PDFString.of(name) }),
      );
      const Properties = {
        Shown: new PdfIndirectSource({ Type: "OCMD", VE: ["Or", off, ["Not", off]] }),
        Hidden: new PdfIndirectSource({ Type: "OCMD", VE: ["And", on, off] }),
      };
      const content = `/OC /Shown BDC ${CYAN_FILL} EMC /OC /Hidden BDC 0 g 0 0 100 100 re f EMC`;
      const catalog = { OCProperties: { OCGs: [on, off], D: { OFF: [off] } } };

      const { picture } = await renderPage({ content, Resources: { Properties } }, { catalog });

      expectColor(picture.getColor(), PROCESS_CYAN);
    });

    test("adapts a CalRGB colour to its white point", async () => {
      const xyz = [
        "CalRGB",
        { WhitePoint: [0.9505, 1, 1.089], Matrix: [0.9505, 0, 0, 0, 1, 0, 0, 0, 1.089] },
      ];
      const page = {
        content: "/xyz cs .5 .5 .5 sc 0 0 100 100 re f",
        Resources: { ColorSpace: { xyz } },
      };

      expectColor((await renderPage(page)).picture.getColor(), [188, 188, 188], 5);
    });

    test.each([
      ["a fill", GRAY_FILL],
      ["a stroke", ".5 .5 .5 RG 100 w 0 50 m 100 50 l S"],
      ["a fill that names DeviceRGB", "/DeviceRGB cs .5 .5 .5 sc 0 0 100 100 re f"],
      ["a form", "/Form Do"],
      ["a shading", "/Gray sh"],
      ["an image", "100 0 0 100 0 0 cm /Image Do"],
    ])("converts %s through DefaultRGB", async (_description, content) => {
      const { picture } = await renderPage({ content, Resources: LINEAR_RGB_RESOURCES });

      expectColor(picture.getColor(), [188, 188, 188], 5);
    });

    test("shows its form fields", async () => {
      const N = new PdfStreamSource(CYAN_FILL, { Subtype: "Form", BBox: [0, 0, 100, 100] });
      const widget = { Subtype: "Widget", FT: "Tx", Rect: [0, 0, 100, 100], AP: { N } };
      const field = new PdfIndirectSource({ ...widget, T: PDFString.of("name") });
      const catalog = { AcroForm: { Fields: [field] } };

      const { picture } = await renderPage({ Annots: [field] }, { catalog });

      expectColor(picture.getColor(), PROCESS_CYAN);
    });

    test.each([
      ["Japanese", createCjkFont("Japan1", "UniJIS-UCS2-H"), "<3042>", "<99C5>"],
      ["Chinese", createCjkFont("GB1", "UniGB-UCS2-H"), "<4E2D>", "<6587>"],
      ["Korean", createCjkFont("Korea1", "UniKS-UCS2-H"), "<D55C>", "<AE00>"],
      [
        "Cyrillic",
        {
          ...HELVETICA,
          BaseFont: "Missing",
          Encoding: { Differences: [65, "afii10024", "afii10020"] },
        },
        "(A)",
        "(B)",
      ],
    ])("draws %s text whose font is not embedded", async (_script, font, text, otherText) => {
      const { picture } = await renderPage(createTextPage(text, font));
      const { picture: otherPicture } = await renderPage(createTextPage(otherText, font));

      expect(picture.getInkCoverage()).toBeGreaterThan(0.005);
      expect(picture.getInkCoverage()).not.toBe(otherPicture.getInkCoverage());
    });
  });
});

test("a vector page has tiles up to 2,400 dpi", async () => {
  const { info } = await renderPreview(await createPdf({ width: 720, height: 360 }));

  expect(info.fullSize).toEqual({ width: 24_000, height: 12_000 });
});

test("a 0.25 pt rule on a 1 m sheet has sharp edges in its tile", async () => {
  const page = { content: "1500 0 0.24 2835 re f", MediaBox: [0, 0, 2835, 2835] };
  const { renderTile } = await renderPreview(await buildPdf({ pages: [page] }));

  const tile = await renderTile({ left: 49_996, top: 0, width: 16 });

  expectColor(tile.getColor(2 / 16), WHITE);
  expectColor(tile.getColor(4 / 16), BLACK);
  expectColor(tile.getColor(13 / 16), WHITE);
});

test("a CalRGB image is converted through its primaries", async () => {
  const [red, green, blue] = [
    [0.4124, 0.2126, 0.0193],
    [0.3576, 0.7152, 0.1192],
    [0.1805, 0.0722, 0.9505],
  ];
  const swappedPrimaries = { WhitePoint: [0.9505, 1, 1.089], Matrix: [...blue, ...green, ...red] };
  const entries = { Subtype: "Image", Width: 1, Height: 1, BitsPerComponent: 8 };
  const Image = new PdfStreamSource(Uint8Array.of(0, 0, 255), {
    ...entries,
    ColorSpace: ["CalRGB", swappedPrimaries],
  });
  const page = { content: "100 0 0 100 0 0 cm /Image Do", Resources: { XObject: { Image } } };

  const { picture } = await renderPreview(await buildPdf({ pages: [page] }));

  expectColor(picture.getColor(), RED);
});

const ILLUSTRATOR_NOTICE =
  "This is an Adobe\\256 Illustrator\\256 File that was saved without PDF Content. ";
const placeholderPage = {
  ...createTextPage(`(${ILLUSTRATOR_NOTICE.repeat(2)})`),
  MediaBox: [0, 0, 3000, 100],
  PieceInfo: { Illustrator: {} },
};

test.each([
  [
    "a password",
    await buildPdf({ pages: [{}], encryption: { userPassword: "secret" } }),
    "password_required",
  ],
  ["no end", (await createPdf({ pageCount: 3 })).subarray(0, 900), "damaged"],
  [
    "2,001 pages",
    await buildPdf({ pages: Array.from({ length: 2001 }, () => ({})) }),
    "too_many_pages",
  ],
  [
    "Illustrator's placeholder page",
    await buildPdf({ pages: [placeholderPage] }),
    "not_pdf_compatible",
  ],
  [
    "Illustrator's PostScript",
    "%!PS-Adobe-3.0\r%%Creator: Adobe Illustrator(R) 8.0\r",
    "not_pdf_compatible",
  ],
])("a file with %s fails", async (_description, file, code) => {
  await expect(renderPreview(file)).rejects.toMatchObject({ code });
});
