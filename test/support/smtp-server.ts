import type { MailMessage } from "@cropmark/server/mail/mail-sender";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listenOnFreePort } from "../../dev/free-port.ts";

/** Starts a loopback SMTP server. A reply code in `refusals` refuses that recipient. */
export async function startSmtpServer() {
  const receivedMail: (MailMessage & Pick<ParsedMail, "headerLines" | "attachments">)[] = [];
  const refusals = new Map<string, number>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusals.get(address);
      callback(
        responseCode ? Object.assign(new Error("Mailbox unavailable"), { responseCode }) : null,
      );
    },
    async onData(stream, { envelope }, callback) {
      const {
        subject = "",
        text = "",
        html,
        headerLines,
        attachments,
      } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) {
        receivedMail.push({
          to: address,
          subject,
          text,
          html: html || undefined,
          headerLines,
          attachments,
        });
      }
      callback();
    },
  });
  const port = await listenOnFreePort(smtpServer.server);
  // A client that exits in the middle of a message resets its connection.
  smtpServer.on("error", (error) => console.warn(`SMTP connection failed: ${error.message}`));
  return {
    url: `smtp://127.0.0.1:${port}`,
    receivedMail,
    refusals,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
