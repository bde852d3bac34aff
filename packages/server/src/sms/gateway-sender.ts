import type { MailSender } from "../mail/mail-sender.ts";
import type { SmsSender } from "./sms-sender.ts";

/** Sends each text as plain mail to `gatewayAddress`, with `{number}` replaced by the digits. */
export function createGatewaySmsSender(gatewayAddress: string, mailSender: MailSender): SmsSender {
  return {
    send: ({ to, text }) =>
      mailSender.send({
        to: gatewayAddress.replace("{number}", to.replace("+", "")),
        subject: "Cropmark",
        text,
      }),
  };
}
