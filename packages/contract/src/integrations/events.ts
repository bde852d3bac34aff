import { defineEvents } from "../activity/event-definition.ts";

export const integrationEvents = defineEvents({});
