import { defineEvents } from "../activity/event-definition.ts";

export const feedbackEvents = defineEvents({});
