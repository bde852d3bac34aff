import { z } from "zod";
import { idSchema, instantSchema } from "../http/fields.ts";

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

export const reportInputSchema = z.object({
  includeInternal: z
    .boolean()
    .default(false)
    .describe("Adds what guests never see: team-only threads, Discussion and withdrawn files"),
  timeZone: z
    .string()
    .refine(isTimeZone, "Use an IANA time zone, such as Europe/Paris")
    .default("UTC"),
});

export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    trigger: z.enum(["request", "approval"]),
    includeInternal: z.boolean(),
    state: z.enum(["pending", "ready", "failed"]),
    fileName: z.string(),
    pageCount: z.int().describe("0 until the report is ready"),
    url: z.string(),
    pageUrlTemplate: z
      .string()
      .describe("The URL of a page's picture, with `{page}` for its number"),
    createdAt: instantSchema,
  })
  .meta({ id: "Report" });

export type Report = z.infer<typeof reportSchema>;
