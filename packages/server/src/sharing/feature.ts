import type { Feature } from "../feature.ts";
import { handleExchange, handleRead, handleWrite } from "../http/handlers.ts";
import { enterAsGuest } from "./enter-as-guest.ts";
import { confirmGuest, renameGuest, requestGuestCode, toGuest } from "./guest-identity.ts";
import { inviteReviewers, sendHeldInvitations } from "./invite-reviewers.ts";
import { sendLinkPreview } from "./link-preview.ts";
import { getReviewLink } from "./review-link.ts";
import { createShareLink, listShareLinks, revokeShareLink } from "./share-links.ts";

export const sharingFeature: Feature = {
  routes: [
    handleWrite("createShareLink", createShareLink),
    handleRead("listShareLinks", listShareLinks),
    handleWrite("revokeShareLink", revokeShareLink),
    handleWrite("inviteReviewers", async (write, { grant: { projectId }, body }) => ({
      items: await inviteReviewers(write, { ...body, projectId }),
      nextCursor: null,
    })),
    handleWrite("sendHeldInvitations", (write, { grant }) =>
      sendHeldInvitations(write, grant.projectId),
    ),
    handleRead("getReviewLink", getReviewLink),
    handleExchange("getLinkPreview", sendLinkPreview),
    handleWrite("enterAsGuest", enterAsGuest),
    handleWrite("renameGuest", async (write, { caller, body }) =>
      toGuest(await renameGuest(write, { ...caller, ...body })),
    ),
    handleWrite("requestGuestCode", requestGuestCode),
    handleWrite("confirmGuest", confirmGuest),
  ],
};
