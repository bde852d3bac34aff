import { type Feature, handleJob } from "../feature.ts";
import { handleExchange, handleRead } from "../http/handlers.ts";
import { buildReport } from "./build-report.ts";
import { buildReportJob } from "./jobs.ts";
import { createReport, getReport, listReports, waitForReport } from "./reports.ts";
import { sendReport, sendReportPage } from "./send-report.ts";

export const reportsFeature: Feature = {
  routes: [
    handleExchange("createReport", createReport, {
      waitForJob: ({ database }, { id }) => waitForReport(database, id),
    }),
    handleRead("listReports", listReports),
    handleRead("getReport", getReport),
    handleExchange("downloadReport", sendReport),
    handleExchange("getReportPage", sendReportPage),
  ],
  jobs: [handleJob(buildReportJob, buildReport)],
};
