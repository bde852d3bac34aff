import { flattenToJpeg } from "@cropmark/render/images/flatten-to-jpeg";
import type { PageImage } from "../page-images.ts";
import type { ReportContent } from "./content.ts";
import type { EmbeddedPage } from "./figures.ts";
import { Layout } from "./layout.ts";
import { addDecisionHistory, addSignOff } from "./sections/decisions.ts";
import { addDiscussion } from "./sections/feedback.ts";
import { addLog } from "./sections/log.ts";
import { addOverview } from "./sections/overview.ts";
import type { ReportContext } from "./sections/section.ts";
import { addVersions } from "./sections/versions.ts";

declare global {
  namespace PDFKit {
    /** PDFKit's typings leave this method out. */
    interface PDFDocument {
      openImage(source: Buffer): PDFKit.Mixins.ImageSrc;
    }
  }
}

const SECTIONS = [addOverview, addSignOff, addVersions, addDecisionHistory, addDiscussion, addLog];

export interface ReportPdf {
  bytes: Buffer;
  pageCount: number;
}

async function embedPages(
  { document }: Layout,
  pageImages: PageImage[],
): Promise<ReportContext["findPage"]> {
  const pages = new Map<string, EmbeddedPage>();
  await Promise.all(
    pageImages.map(async ({ versionId, pageNumber, filePath, backdrop, width, height }) => {
      const image = document.openImage(await flattenToJpeg(filePath, backdrop));
      pages.set(`${versionId}/${pageNumber}`, { image, width, height });
    }),
  );
  return (versionId, pageNumber) => pages.get(`${versionId}/${pageNumber}`);
}

export async function typesetReport(content: ReportContent): Promise<ReportPdf> {
  const title = `${content.includeInternal ? "Internal" : "Proof"} report: ${content.project.name}`;
  const layout = new Layout({
    Title: title,
    Author: content.workspaceName,
    Creator: "Cropmark",
    CreationDate: new Date(content.createdAt),
  });
  const instantFormat = new Intl.DateTimeFormat("en-GB", {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    timeZoneName: "short",
    timeZone: content.timeZone,
  });
  const context: ReportContext = {
    layout,
    content,
    findPage: await embedPages(layout, content.pageImages),
    formatInstant: (instant) => instantFormat.format(new Date(instant)),
  };
  for (const addSection of SECTIONS) addSection(context);
  return { bytes: await layout.endDocument(), pageCount: layout.pageCount };
}
