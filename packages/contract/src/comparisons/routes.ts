import { z } from "zod";
import { idParamsSchema, idSchema } from "../http/fields.ts";
import { defineRoute } from "../http/route.ts";
import { comparisonSchema } from "./schemas.ts";

const pageQuerySchema = z.coerce.number<number>().int().min(1).default(1);

export const comparisonRoutes = {
  getComparison: defineRoute({
    method: "GET",
    path: "/versions/:id/comparison",
    summary: "Find what changed on a page since an older version",
    access: { resource: "version", permission: "proof.read" },
    params: idParamsSchema,
    query: z.object({
      page: pageQuerySchema,
      olderVersionId: idSchema,
      olderPage: pageQuerySchema,
    }),
    response: comparisonSchema,
  }),
};
