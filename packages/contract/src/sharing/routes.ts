import { z } from "zod";
import { reviewerSchema } from "../approvals/schemas.ts";
import { idParamsSchema } from "../http/fields.ts";
import { createListSchema, listQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import {
  guestCodeSchema,
  guestEntrySchema,
  guestNameSchema,
  guestSchema,
  guestSessionSchema,
  invitationInputSchema,
  linkTokenSchema,
  reviewLinkSchema,
  shareLinkInputSchema,
  shareLinkSchema,
} from "./schemas.ts";

export const sharingRoutes = {
  createShareLink: defineRoute({
    method: "POST",
    path: "/projects/:id/share-links",
    summary: "Create a shared link",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    body: shareLinkInputSchema,
    response: shareLinkSchema,
    status: 201,
  }),
  listShareLinks: defineRoute({
    method: "GET",
    path: "/projects/:id/share-links",
    summary: "List a project's shared links, newest first",
    // A link lets its holder comment, so a read-only API key must not obtain one.
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    query: listQuerySchema,
    response: createListSchema(shareLinkSchema),
  }),
  revokeShareLink: defineRoute({
    method: "DELETE",
    path: "/share-links/:id",
    summary: "Revoke a shared link",
    access: { resource: "shareLink", permission: "team.write" },
    params: idParamsSchema,
  }),
  inviteReviewers: defineRoute({
    method: "POST",
    path: "/projects/:id/invites",
    summary: "Invite reviewers and mail each a personal link",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
    body: invitationInputSchema,
    response: createListSchema(reviewerSchema),
    status: 201,
  }),
  sendHeldInvitations: defineRoute({
    method: "POST",
    path: "/projects/:id/invites/send",
    summary: "Send the proof to the reviewers whose invitations are on hold",
    access: { resource: "project", permission: "team.write" },
    params: idParamsSchema,
  }),
  getReviewLink: defineRoute({
    method: "GET",
    path: "/review-links/:token",
    summary: "Describe a shared or personal link without changing anything",
    access: "public",
    params: z.object({ token: linkTokenSchema }),
    response: reviewLinkSchema,
  }),
  getLinkPreview: defineRoute({
    method: "GET",
    path: "/versions/:id/pages/1/link-preview",
    summary: "Get the image behind a shared link's `previewUrl`, before its guest has entered",
    access: "public",
    params: idParamsSchema,
    query: z.object({ grant: linkTokenSchema }),
    rawResponseType: "image/*",
  }),
  enterAsGuest: defineRoute({
    method: "POST",
    path: "/guest/enter",
    summary: "Exchange a link's token for a guest token; a shared link also needs name and email",
    access: "public",
    body: guestEntrySchema,
    response: guestSessionSchema,
    returnsSecret: true,
  }),
  renameGuest: defineRoute({
    method: "PATCH",
    path: "/guest",
    summary: "Change the calling guest's name",
    access: "guest",
    body: guestNameSchema,
    response: guestSchema,
  }),
  requestGuestCode: defineRoute({
    method: "POST",
    path: "/guest/code",
    summary: "Mail a confirmation code to the calling guest's address",
    access: "guest",
    status: 202,
  }),
  confirmGuest: defineRoute({
    method: "POST",
    path: "/guest/confirm",
    summary: "Confirm the calling guest's address with a mailed code",
    access: "guest",
    body: guestCodeSchema,
    response: guestSchema,
  }),
};
