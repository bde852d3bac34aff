import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

/** A PDF's selectable text as pdf.js reads it, with every run of white space as one space. */
export async function readPdfText(filePath) {
  const document = await getDocument({ url: filePath, verbosity: 0 }).promise;
  const spans = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const [, , pageWidth, pageHeight] = page.view;
    for (const { str, transform, width } of (await page.getTextContent()).items) {
      const [x, y] = transform.slice(4);
      spans.push({
        text: str,
        pageNumber,
        right: (x + width) / pageWidth,
        baseline: 1 - y / pageHeight,
      });
    }
  }
  await document.destroy();
  return {
    spans,
    text: spans
      .map((span) => span.text)
      .join(" ")
      .replaceAll(/\s+/g, " "),
  };
}

export async function readReport(server, url) {
  const filePath = path.join(server.services.settings.storageDirectory, `${randomUUID()}.pdf`);
  await writeFile(filePath, (await fetch(url)).body);
  return { filePath, ...(await readPdfText(filePath)) };
}

export async function generateReport({ server, owner }, projectId, body = {}) {
  const { url } = await owner.api.call(
    "createReport",
    { params: { id: projectId }, body },
    { timeoutMs: 60_000 },
  );
  return readReport(server, url);
}
