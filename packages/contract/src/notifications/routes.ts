import { z } from "zod";
import { idParamsSchema, idSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema, MAX_LIST_LIMIT } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  guestMailOptInSchema,
  mailPreferencesInputSchema,
  mailPreferencesSchema,
  NOTIFICATION_FILTERS,
  notificationSchema,
} from "./schemas.ts";

const tokenParamsSchema = z.object({ token: z.base64url().max(1_000) });

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: "GET",
    path: "/notifications",
    summary: "List your notifications from every workspace, newest first",
    access: "account",
    query: listQuerySchema.extend({ filter: z.enum(NOTIFICATION_FILTERS).default("all") }),
    response: createListSchema(notificationSchema),
  }),
  countUnreadNotifications: defineRoute({
    method: "GET",
    path: "/notifications/unread-count",
    summary: "Count your unread notifications, up to 100",
    access: "account",
    response: z.object({ count: z.int() }),
  }),
  markNotificationsRead: defineRoute({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark the notifications in `ids` as read, or all of them",
    access: "account",
    body: z.object({ ids: z.array(idSchema).max(MAX_LIST_LIMIT).optional() }),
  }),
  markVersionRead: defineRoute({
    method: "POST",
    path: "/versions/:id/read-marks",
    summary: "Mark your notifications about a version's upload and decisions as read",
    access: { resource: "version", permission: "proof.read", allowArchived: true },
    params: idParamsSchema,
  }),
  getMailPreferences: defineRoute({
    method: "GET",
    path: "/mail-preferences",
    summary: "Get the topics that are not mailed to you",
    access: "account",
    response: mailPreferencesSchema,
  }),
  setMailPreferences: defineRoute({
    method: "PUT",
    path: "/mail-preferences",
    summary: "Set the topics that are not mailed to you",
    access: "account",
    body: mailPreferencesInputSchema,
    response: mailPreferencesSchema,
  }),
  getMailPreferencesByToken: defineRoute({
    method: "GET",
    path: "/mail-preferences/:token",
    summary: "Get an address's preferences with the token of its unsubscribe link",
    access: "public",
    params: tokenParamsSchema,
    response: mailPreferencesSchema,
  }),
  setMailPreferencesByToken: defineRoute({
    method: "PUT",
    path: "/mail-preferences/:token",
    summary: "Set an address's preferences with the token of its unsubscribe link",
    access: "public",
    params: tokenParamsSchema,
    body: mailPreferencesInputSchema,
    response: mailPreferencesSchema,
  }),
  getGuestMailOptIn: defineRoute({
    method: "GET",
    path: "/guest/mail-opt-in",
    summary: "Tell whether the calling guest has asked for mail",
    access: "guest",
    response: guestMailOptInSchema,
  }),
  setGuestMailOptIn: defineRoute({
    method: "PUT",
    path: "/guest/mail-opt-in",
    summary: "Ask for mail to the calling guest's unconfirmed address, or withdraw the request",
    access: "guest",
    body: guestMailOptInSchema.pick({ isGiven: true }),
    response: guestMailOptInSchema,
  }),
};
