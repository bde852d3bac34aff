import type { GuestMailOptIn } from "@cropmark/contract/notifications/schemas";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";

export async function getGuestMailOptIn(
  { database }: Services,
  { caller }: Pick<ApiRequest<"getGuestMailOptIn">, "caller">,
): Promise<GuestMailOptIn> {
  const optIn = await database("guestMailOptIns").where({ guestId: caller.id }).first();
  return {
    email: caller.email,

    isGiven: optIn !== undefined,
  };
}

export async function setGuestMailOptIn(
  write: Write,
  { caller, body }: ApiRequest<"setGuestMailOptIn">,
): Promise<GuestMailOptIn> {
  const { database } = write;
  if (body.isGiven) {
    await database("guestMailOptIns").insert({ guestId: caller.id }).onConflict().ignore();
  } else {
    await database("guestMailOptIns").where({ guestId: caller.id }).delete();
    await database("notifications").where({ recipientId: caller.id }).update({ mailTo: null });
  }
  return getGuestMailOptIn(write, { caller });
}
