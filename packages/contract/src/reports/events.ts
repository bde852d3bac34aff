import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";
import { reportSchema } from "./schemas.ts";

export const reportEvents = defineEvents({
  "report.created": {
    audience: "team",
    payload: reportSchema
      .pick({ trigger: true, includeInternal: true })
      .extend({ reportId: idSchema }),
  },
});
