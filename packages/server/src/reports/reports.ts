import { setTimeout } from "node:timers/promises";
import { ApiError } from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import { reportRoutes } from "@cropmark/contract/reports/routes";
import type { Report } from "@cropmark/contract/reports/schemas";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import { createSignedUrl } from "../access/signed-urls.ts";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import { MINUTE_MS } from "../durations.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Exchange } from "../http/handlers.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Services } from "../services.ts";
import { requestReport } from "./request-report.ts";
import type { ReportRow } from "./tables.ts";

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 4 * MINUTE_MS;

const REPORTS_PER_CALLER: RateLimit = {
  name: "reports",
  points: 600,
  durationSeconds: 60 * 60,
  message: "You have reached the limit of 600 reports an hour",
};

type ReportSummary = Omit<ReportRow, "snapshot">;

function selectReports(database: Knex): Knex.QueryBuilder<ReportRow, ReportSummary[]> {
  return database("reports").select(
    "id",
    "projectId",
    "trigger",
    "includeInternal",
    "state",
    "fileName",
    "storagePath",
    "pageCount",
    "createdAt",
  );
}

function createReportUrls(
  services: Services,
  caller: Caller,
  id: string,
): Pick<Report, "url" | "pageUrlTemplate"> {
  const target = { caller, params: { id, page: "{page}" } };
  return {
    url: createSignedUrl(services, { ...target, route: reportRoutes.downloadReport }),
    pageUrlTemplate: decodeURI(
      createSignedUrl(services, { ...target, route: reportRoutes.getReportPage }),
    ),
  };
}

/** Polls, because the job may run in another process. */
export async function waitForReport(
  database: Knex,
  id: string,
): Promise<ReportSummary & { storagePath: string }> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const report = requireRow(await selectReports(database).where({ id }));
    if (report.storagePath) return { ...report, storagePath: report.storagePath };
    if (report.state === "failed") {
      throw new ApiError({
        code: "unavailable",
        message: "The report couldn’t be made. Try again.",
      });
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new ApiError({
    code: "unavailable",
    message: "The report is taking a while. It will appear among the project’s reports.",
  });
}

export async function createReport(
  services: Services,
  exchange: Exchange<"createReport">,
): Promise<Pick<Report, "id" | "url">> {
  const { caller } = await exchange.authorize();
  await services.rateLimiter.consume(REPORTS_PER_CALLER, caller.id);
  return exchange.runWrite(async (write, { body, grant }) => {
    await requestReport(write, {
      ...body,
      id: write.key,
      projectId: grant.projectId,
      trigger: "request",
    });
    return { id: write.key, url: createReportUrls(services, caller, write.key).url };
  });
}

export async function getReport(
  services: Services,
  { params, caller }: ApiRequest<"getReport">,
): Promise<Report> {
  const report = requireRow(await selectReports(services.database).where({ id: params.id }));
  return { ...report, ...createReportUrls(services, caller, report.id) };
}

export async function listReports(
  services: Services,
  { params, query, caller }: ApiRequest<"listReports">,
): Promise<List<Report>> {
  const { items, nextCursor } = await paginateQuery<ReportSummary>(
    selectReports(services.database).where({ projectId: params.id }),
    {
      ...query,
      orderBy: ["createdAt", "id"],
      direction: "desc",
    },
  );
  return {
    items: items.map((report) => ({ ...report, ...createReportUrls(services, caller, report.id) })),
    nextCursor,
  };
}
