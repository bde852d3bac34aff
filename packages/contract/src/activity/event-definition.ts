import type { z } from "zod";

export interface EventDefinition {
  /** Holds the names that the event's sentence needs, because the records may change later. */
  payload: z.ZodObject;
  /** `everyone` also reaches guests' sockets (as ids only) and the default report's log. */
  audience: "team" | "everyone";
}

export function defineEvents<const Table extends Record<string, EventDefinition>>(
  table: Table,
): Table {
  return table;
}
