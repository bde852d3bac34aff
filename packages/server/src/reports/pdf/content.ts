import type { LogEntry } from "../log.ts";
import type { PageImage } from "../page-images.ts";
import type { ReportSnapshot } from "../snapshot.ts";

/** The report worker's input. It holds only what the report may show. */
export interface ReportContent extends ReportSnapshot {
  log: LogEntry[];
  pageImages: PageImage[];
}
