import type { PushPlatform } from "@cropmark/contract/push/routes";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { getPushSenders } from "./senders.ts";

export async function getPushSupport({
  settings,
}: Services): Promise<{ platforms: PushPlatform[] }> {
  return { platforms: [...getPushSenders(settings.phoneApp).keys()] };
}

export async function registerPushDevice(
  { database }: Write,
  { caller, body }: ApiRequest<"registerPushDevice">,
): Promise<void> {
  const { sessionId } = caller;
  // The device's previous user may have signed out while offline, which leaves their session open.
  await database("pushDevices")
    .where({ deviceToken: body.deviceToken })
    .whereNot({ sessionId })
    .delete();
  await database("pushDevices")
    .insert({ sessionId, ...body })
    .onConflict("sessionId")
    .merge();
}
