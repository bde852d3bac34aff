import type { PushPlatform } from "@cropmark/contract/push/routes";
import { memoize } from "es-toolkit";
import type { PhoneAppSettings } from "../phone-app-settings.ts";
import { createApnsSender } from "./apns-sender.ts";
import { createFcmSender } from "./fcm-sender.ts";
import type { PushSender } from "./push-sender.ts";

function createPushSenders({ apns, fcm }: PhoneAppSettings): Map<PushPlatform, PushSender> {
  const senders = new Map<PushPlatform, PushSender>();
  if (apns) senders.set("ios", createApnsSender(apns));
  if (fcm) senders.set("android", createFcmSender(fcm));
  return senders;
}

/** Returns a sender for each platform with credentials. Senders hold a connection and a token. */
export const getPushSenders = memoize(createPushSenders);
