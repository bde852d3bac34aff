// The entry point of a report process. An error ends it, which fails the report's job.
import { serveRequests } from "@cropmark/render/processes/serve-requests";
import { typesetReport } from "./pdf/typeset-report.ts";

serveRequests(typesetReport);
