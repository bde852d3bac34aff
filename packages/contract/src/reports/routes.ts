import { z } from "zod";
import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { reportInputSchema, reportSchema } from "./schemas.ts";

export const reportRoutes = {
  createReport: defineRoute({
    method: "POST",
    path: "/projects/:id/report",
    summary: "Make a proof report, and wait until its PDF is finished",
    access: { resource: "project", permission: "team.write", allowArchived: true },
    params: idParamsSchema,
    body: reportInputSchema,
    response: reportSchema.pick({ id: true, url: true }),
    status: 201,
  }),
  listReports: defineRoute({
    method: "GET",
    path: "/projects/:id/reports",
    summary: "List a project's reports, newest first",
    access: { resource: "project", permission: "team.read" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(reportSchema),
  }),
  getReport: defineRoute({
    method: "GET",
    path: "/reports/:id",
    summary: "Get a report",
    access: { resource: "report", permission: "team.read" },
    params: idParamsSchema,
    response: reportSchema,
  }),
  downloadReport: defineRoute({
    method: "GET",
    path: "/reports/:id/download",
    summary: "Download a report through its `url`",
    access: { resource: "report", permission: "team.read", signedUrl: true },
    params: idParamsSchema,
    rawResponseType: "application/pdf",
  }),
  getReportPage: defineRoute({
    method: "GET",
    path: "/reports/:id/pages/:page",
    summary: "Get the picture of a report's page through its `pageUrlTemplate`",
    access: { resource: "report", permission: "team.read", signedUrl: true },
    params: idParamsSchema.extend({ page: z.coerce.number<number>().int().min(1) }),
    rawResponseType: "image/*",
  }),
};
