import { type Feature, handleJob } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { runJobWrite } from "../writes/run-write.ts";
import { getGuestMailOptIn, setGuestMailOptIn } from "./guest-opt-in.ts";
import { countUnreadNotifications, listNotifications } from "./list-notifications.ts";
import { loadMailPreferences, saveMailPreferences } from "./mail-preferences.ts";
import { sendDigest, sendDigestJob } from "./mail/send-digest.ts";
import { markNotificationsRead } from "./mark-read.ts";
import { notifyOfEvents } from "./subscriber.ts";
import { createUnsubscribeRouter, decodeUnsubscribeToken } from "./unsubscribe.ts";

export const notificationsFeature: Feature = {
  routes: [
    handleRead("listNotifications", listNotifications),
    handleRead("countUnreadNotifications", countUnreadNotifications),
    handleWrite("markNotificationsRead", (write, { caller, body }) =>
      markNotificationsRead(write, { caller, ids: body.ids }),
    ),
    handleWrite(
      "markVersionRead",
      (write, { caller, params }) => markNotificationsRead(write, { caller, versionId: params.id }),
      { lockProject: false },
    ),
    handleRead("getMailPreferences", (services, { caller }) =>
      loadMailPreferences(services, caller.email),
    ),
    handleWrite("setMailPreferences", (write, { caller, body }) =>
      saveMailPreferences(write, { ...body, email: caller.email }),
    ),
    handleRead("getMailPreferencesByToken", (services, { params }) =>
      loadMailPreferences(services, decodeUnsubscribeToken(services, params.token)),
    ),
    handleWrite("setMailPreferencesByToken", (write, { params, body }) =>
      saveMailPreferences(write, { ...body, email: decodeUnsubscribeToken(write, params.token) }),
    ),
    handleRead("getGuestMailOptIn", getGuestMailOptIn),
    handleWrite("setGuestMailOptIn", setGuestMailOptIn),
  ],
  jobs: [
    handleJob(sendDigestJob, (services, { email }) =>
      runJobWrite(services, (write) => sendDigest(write, email)),
    ),
  ],
  subscribers: [notifyOfEvents],
  createPageRouter: createUnsubscribeRouter,
};
