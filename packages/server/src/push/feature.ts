import { type Feature, handleJob } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { createAppLinkRouter } from "./app-links.ts";
import { getPushSupport, registerPushDevice } from "./devices.ts";
import { sendPushJob, sendPushMessage } from "./push-messages.ts";

export const pushFeature: Feature = {
  routes: [
    handleRead("getPushSupport", getPushSupport),
    handleWrite("registerPushDevice", registerPushDevice),
  ],
  jobs: [handleJob(sendPushJob, sendPushMessage)],
  createPageRouter: createAppLinkRouter,
};
