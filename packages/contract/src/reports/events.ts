import { defineEvents } from "../activity/event-definition.ts";

export const reportEvents = defineEvents({});
