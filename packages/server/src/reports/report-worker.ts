import { once } from "node:events";
import { constants, getPriority, setPriority } from "node:os";
import { exitWithParent } from "@cropmark/render/pool/exit-with-parent";
import { typesetReport } from "./pdf/typeset-report.ts";

exitWithParent();
setPriority(Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority()));

const [content] = await once(process, "message");
process.send?.(await typesetReport(content), () => process.disconnect());
