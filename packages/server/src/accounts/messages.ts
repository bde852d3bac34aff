import {
  CODE_LIFETIME_MINUTES,
  type CodeIntent,
  type CodeRequest,
} from "@cropmark/contract/accounts/schemas";
import { getSignInCodePath } from "@cropmark/contract/app-paths";
import { composeMail } from "../mail/layout.ts";
import type { MailMessage } from "../mail/mail-sender.ts";

const WORDING_BY_INTENT: Record<CodeIntent, { subject: string; button: string }> = {
  "sign-in": { subject: "Sign in to Cropmark", button: "Sign in" },
  "sign-up": { subject: "Create your Cropmark account", button: "Create account" },
  "reset-password": { subject: "Reset your Cropmark password", button: "Choose a password" },
};

export function composeCodeMail(
  request: CodeRequest & { code: string; publicUrl: string },
): MailMessage {
  const { email, intent, next, code, publicUrl } = request;
  const { subject, button } = WORDING_BY_INTENT[intent];
  return composeMail({
    to: email,
    subject,
    blocks: [
      { type: "heading", text: subject },
      { type: "paragraph", text: "Enter this code, or use the button below." },
      { type: "code", text: code },
      {
        type: "button",
        label: button,
        url: publicUrl + getSignInCodePath({ email, code, intent, next }),
      },
      {
        type: "footer",
        text: `The code works once and expires in ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this message.`,
      },
    ],
  });
}

export function composeCodeText(code: string): string {
  return `${code} is your Cropmark code. It expires in ${CODE_LIFETIME_MINUTES} minutes.`;
}

export function composeSignUpClosedMail(email: string): MailMessage {
  const subject = "You need an invitation to join Cropmark";
  return composeMail({
    to: email,
    subject,
    blocks: [
      { type: "heading", text: subject },
      {
        type: "paragraph",
        text: "There is no account for this address, and this Cropmark server is open only to invited people. Ask an admin of your team’s workspace to invite you.",
      },
      { type: "footer", text: "If you didn’t try to sign in, you can ignore this message." },
    ],
  });
}
