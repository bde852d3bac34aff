import { constants, getPriority, setPriority } from "node:os";
import { exitWithParent } from "@cropmark/render/pool/exit-with-parent";
import type { ReportContent } from "./pdf/content.ts";
import { typesetReport } from "./pdf/typeset-report.ts";

exitWithParent();
setPriority(Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority()));

// A rejection ends this process, which fails the report's job.
process.on("message", async (content: ReportContent) => {
  process.send?.(await typesetReport(content));
});
