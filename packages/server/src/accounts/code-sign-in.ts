import { randomUUID } from "node:crypto";
import {
  type CodeRequest,
  getDefaultDisplayName,
  type Session,
  type VerifyInput,
} from "@cropmark/contract/accounts/schemas";
import { requireRow } from "../database/rows.ts";
import { queueMail } from "../mail/queue-mail.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import { queueSms } from "../sms/queue-sms.ts";
import { hasOpenInvitation } from "../workspaces/invitation-queries.ts";
import type { Write } from "../writes/write.ts";
import { issueCode, redeemCode } from "./codes.ts";
import { composeCodeMail, composeCodeText, composeSignUpClosedMail } from "./messages.ts";
import { hashPassword } from "./passwords.ts";
import { updateUser } from "./profile.ts";
import { endSessions, startSession } from "./sessions.ts";

const SIGN_IN_PURPOSE = "sign-in";

const CODES_PER_CLIENT: RateLimit = {
  name: "codes-per-client",
  points: 1_000,
  durationSeconds: 60 * 60,
  message: "Your network has asked for 1,000 codes in the last hour. Try again later.",
};

async function canSignUp(write: Write, email: string): Promise<boolean> {
  if (write.settings.signUp === "open") return true;
  // Nobody could invite the first account.
  const isFirstAccount = !(await write.database("users").first("id"));
  return isFirstAccount || hasOpenInvitation(write, email);
}

/** Whoever holds the code can sign in to `email`'s account, or create it. */
export function issueSignInCode(write: Write, email: string): Promise<string> {
  return issueCode(write, { purpose: SIGN_IN_PURPOSE, address: email });
}

/** Answers alike for every address. Only the message tells its owner what applies to them. */
export async function requestSignInCode(
  write: Write,
  { body, clientAddress }: { body: CodeRequest; clientAddress: string },
): Promise<void> {
  const { email, channel } = body;
  await write.rateLimiter.consume(CODES_PER_CLIENT, clientAddress);
  // Issued even when it will not be sent, so that every address meets the same rate limit.
  const code = await issueSignInCode(write, email);
  const user = await write.database("users").where({ email }).first("phoneNumber");

  if (channel === "sms" && user?.phoneNumber && write.smsSender) {
    queueSms(write, { to: user.phoneNumber, text: composeCodeText(code) });
  } else if (user || (await canSignUp(write, email))) {
    await queueMail(write, composeCodeMail({ ...body, code, publicUrl: write.settings.publicUrl }));
  } else {
    await queueMail(write, composeSignUpClosedMail(email));
  }
}

export async function verifySignInCode(write: Write, input: VerifyInput): Promise<Session> {
  const { email, code, displayName = getDefaultDisplayName(email), password } = input;
  await redeemCode(write, { purpose: SIGN_IN_PURPOSE, address: email, code });

  // Merging an unchanged column makes the statement return an existing account too.
  const user = requireRow(
    await write
      .database("users")
      .insert({ id: randomUUID(), email, displayName })
      .onConflict("email")
      .merge(["email"])
      .returning("*"),
  );
  if (password !== undefined) {
    await updateUser(write, user.id, { passwordHash: await hashPassword(password) });
    await endSessions(write, { userId: user.id });
  }
  return startSession(write, user);
}
