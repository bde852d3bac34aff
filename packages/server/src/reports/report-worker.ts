import { once } from "node:events";
import { constants, getPriority, setPriority } from "node:os";
import { typesetReport } from "./pdf/typeset-report.ts";

setPriority(Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority()));

const [content] = await once(process, "message");
process.send?.(await typesetReport(content), () => process.disconnect());
