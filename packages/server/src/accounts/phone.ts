import type { Profile } from "@cropmark/contract/accounts/schemas";
import { createConflictError } from "@cropmark/contract/http/errors";
import type { ApiRequest } from "../http/api-request.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import { queueSms } from "../sms/queue-sms.ts";
import type { Write } from "../writes/write.ts";
import { issueCode, redeemCode } from "./codes.ts";
import { composeCodeText } from "./messages.ts";
import { updateUser } from "./profile.ts";

// Each text costs the operator money, and the caller chooses the number.
const PHONE_CODES_PER_USER: RateLimit = {
  name: "phone-codes-per-user",
  points: 10,
  durationSeconds: 24 * 60 * 60,
  message: "At most 10 confirmation codes are texted in a day. Try again tomorrow.",
};

export async function requestPhoneCode(
  write: Write,
  { caller, body }: ApiRequest<"requestPhoneCode">,
): Promise<void> {
  if (!write.smsSender) {
    throw createConflictError("This server can’t send text messages");
  }
  await write.rateLimiter.consume(PHONE_CODES_PER_USER, caller.id);
  const code = await issueCode(write, { purpose: `phone:${caller.id}`, address: body.phoneNumber });
  queueSms(write, { to: body.phoneNumber, text: composeCodeText(code) });
}

export async function confirmPhone(
  write: Write,
  { caller, body: { phoneNumber, code } }: ApiRequest<"confirmPhone">,
): Promise<Profile> {
  await redeemCode(write, { purpose: `phone:${caller.id}`, address: phoneNumber, code });
  return updateUser(write, caller.id, { phoneNumber });
}
