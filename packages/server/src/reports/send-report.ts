import { createNotFoundError } from "@cropmark/contract/http/errors";
import { rethrowAsApiError } from "../files/rendering/error-messages.ts";
import type { Exchange } from "../http/handlers.ts";
import { sendAttachment, sendImage } from "../http/send-file.ts";
import type { Services } from "../services.ts";
import { waitForReport } from "./reports.ts";

export async function sendReport(
  services: Services,
  { authorize, httpResponse }: Exchange<"downloadReport">,
): Promise<void> {
  const { params } = await authorize();
  const { storagePath, fileName } = await waitForReport(services.database, params.id);
  await sendAttachment(services, {
    response: httpResponse,
    file: { storagePath, fileName, mimeType: "application/pdf" },
  });
}

export async function sendReportPage(
  { database, storage, renderer }: Services,
  { authorize, httpResponse }: Exchange<"getReportPage">,
): Promise<void> {
  const { params } = await authorize();
  const { storagePath, pageCount } = await waitForReport(database, params.id);
  if (params.page > pageCount) throw createNotFoundError();
  const input = { filePath: await storage.getLocalPath(storagePath), pageNumber: params.page };
  const { preview } = await renderer.renderPreview(input).catch(rethrowAsApiError);
  await sendImage(httpResponse, { image: preview });
}
