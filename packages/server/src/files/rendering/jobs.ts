import { idSchema } from "@cropmark/contract/http/fields";
import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";

export const renderVersionJob = defineJob({
  name: "render-version",
  payload: z.object({ versionId: idSchema }),
  pool: "render",
});

export const renderLaterPageJob = defineJob({
  name: "render-later-page",
  payload: z.object({ versionId: idSchema, pageNumber: z.int() }),
  pool: "render",
  priority: 10,
});

export const redrawPressPagesJob = defineJob({
  name: "redraw-press-pages",
  payload: z.object({}),
  pool: "render",
  priority: 10,
});
