import { describe, expect, test } from "vitest";
import {
  buildPdf,
  createWhiteOverprintPage,
  PdfStreamSource,
  shouldTestPressView,
} from "../../../../../../test/support/render/pdf-files.ts";
import { expectColor, PROCESS_CYAN, WHITE } from "../../../../../../test/support/render/picture.ts";
import {
  buildPsd,
  PSD_MODES,
  readBuiltInProfile,
} from "../../../../../../test/support/render/raster-files.ts";
import { setUpRenderer } from "../../../../../../test/support/render/test-renderer.ts";

const { renderPreview, comparePages } = setUpRenderer();

function createIntentCatalog(profile, componentCount) {
  const DestOutputProfile = new PdfStreamSource(profile, { N: componentCount });
  return { OutputIntents: [{ S: "GTS_PDFX", DestOutputProfile }] };
}

describe.runIf(shouldTestPressView)("press view", () => {
  test("makes overprinting white vanish, at every zoom", async () => {
    const { info, picture, renderTile } = await renderPreview(
      await buildPdf({ pages: [createWhiteOverprintPage()] }),
    );

    expect(info.pressView).toBe("shown");
    expectColor(picture.getColor(), PROCESS_CYAN);
    expectColor((await renderTile({ left: 2048, top: 2048 })).getColor(), PROCESS_CYAN);
  });

  test("lets Compare notice a change of overprint alone", async () => {
    const knockout = await buildPdf({
      pages: [createWhiteOverprintPage({ isOverprinted: false })],
    });
    const overprint = await buildPdf({ pages: [createWhiteOverprintPage()] });

    const { regions } = await comparePages(knockout, overprint);

    const expectedBox = { x: expect.closeTo(0.25, 1), width: expect.closeTo(0.5, 1) };
    expect(regions).toMatchObject([{ newer: expectedBox }]);
  });

  test("finds overprint inside placed artwork", async () => {
    const { content, Resources } = createWhiteOverprintPage();
    const Logo = new PdfStreamSource(content, {
      Subtype: "Form",
      BBox: [0, 0, 100, 100],
      Resources,
    });
    const page = { content: "/Logo Do", Resources: { XObject: { Logo } } };

    const { picture } = await renderPreview(await buildPdf({ pages: [{}, page] }), 2);

    expectColor(picture.getColor(), PROCESS_CYAN);
  });

  test.each([
    ["stray bytes before its header", (text) => `\r\n\r\n${text}`],
    ["a broken cross-reference offset", (text) => text.replace(/startxref\n\d+/, "startxref\n91")],
  ])("finds overprint in a file with %s", async (_description, damage) => {
    const pdf = await buildPdf({ pages: [createWhiteOverprintPage()] });

    const { picture } = await renderPreview(Buffer.from(damage(pdf.toString("latin1")), "latin1"));

    expectColor(picture.getColor(), PROCESS_CYAN);
  });

  test("blends in CMYK", async () => {
    const page = {
      content: "1 0 0 0 k 0 0 100 100 re f /Lighten gs 0 1 0 0 k 0 0 100 100 re f",
      Group: { S: "Transparency", CS: "DeviceCMYK" },
      Resources: { ExtGState: { Lighten: { BM: "Lighten" } } },
    };

    expectColor((await renderPreview(await buildPdf({ pages: [page] }))).picture.getColor(), WHITE);
  });

  test("is used for an image that blends in CMYK through its own soft mask", async () => {
    const entries = { Subtype: "Image", Width: 1, Height: 1, BitsPerComponent: 8 };
    const SMask = new PdfStreamSource(Uint8Array.of(128), { ...entries, ColorSpace: "DeviceGray" });
    const Image = new PdfStreamSource(Uint8Array.of(0), {
      ...entries,
      ColorSpace: "DeviceGray",
      SMask,
    });
    const page = {
      content: "/Image Do",
      Group: { S: "Transparency", CS: "DeviceCMYK" },
      Resources: { XObject: { Image } },
    };

    const { info } = await renderPreview(await buildPdf({ pages: [page] }));

    expect(info.pressView).toBe("shown");
  });

  test("converts through the output intent as a tagged image is", async () => {
    const profile = await readBuiltInProfile("cmyk");
    const pages = [{ content: "0 1 0 0 k 0 0 100 100 re f" }];
    const image = {
      mode: PSD_MODES.cmyk,
      samples: [255, 0, 255, 255],
      resources: { 1039: profile },
    };

    const { picture } = await renderPreview(
      await buildPdf({ pages, catalog: createIntentCatalog(profile, 4) }),
    );

    const expected = await renderPreview(buildPsd(image));
    expect(picture.getColor()).toEqual(expected.picture.getColor());
  });

  test("falls back to the default profile when the output intent is unusable", async () => {
    const catalog = createIntentCatalog("not a profile", 4);

    const { picture } = await renderPreview(
      await buildPdf({ pages: [createWhiteOverprintPage()], catalog }),
    );

    expectColor(picture.getColor(), PROCESS_CYAN);
  });

  test("has tiles up to 1,200 dpi", async () => {
    const page = { ...createWhiteOverprintPage(), MediaBox: [0, 0, 720, 360] };

    const { info } = await renderPreview(await buildPdf({ pages: [page] }));

    expect(info.fullSize).toEqual({ width: 12_000, height: 6000 });
  });
});

describe("press view is not used for", () => {
  test("a page that knocks out, beside one that overprints", async () => {
    const pages = [createWhiteOverprintPage({ isOverprinted: false }), createWhiteOverprintPage()];

    const { info, picture } = await renderPreview(await buildPdf({ pages }));

    expect(info.pressView).toBe("not_needed");
    expectColor(picture.getColor(), WHITE);
  });

  test("an RGB output intent", async () => {
    const catalog = createIntentCatalog(await readBuiltInProfile("p3"), 3);

    const { info } = await renderPreview(await buildPdf({ pages: [{}], catalog }));

    expect(info.pressView).toBe("not_needed");
  });
});
