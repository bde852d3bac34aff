import { afterAll, expect, test } from "vitest";
import { generateEmail } from "../../../../dev/scenario/team.ts";
import { startSmtpServer } from "../../../../test/support/smtp-server.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { runJobWrite } from "../writes/run-write.ts";
import { composeMail } from "./layout.ts";
import { MailRejectedError } from "./mail-sender.ts";
import { queueMail } from "./queue-mail.ts";
import { createSmtpSender } from "./smtp-sender.ts";

const mailFrom = "proofs@example.com";
const smtp = await startSmtpServer();
afterAll(() => smtp.stop());
const server = await setUpTestServer({
  mailSender: createSmtpSender({ smtpUrl: smtp.url, mailFrom }),
});

async function sendMail({ refusalCode = 0, ...overrides } = {}) {
  const message = { to: generateEmail(), subject: "Subject", text: "Code 12345678", ...overrides };
  smtp.refusals.set(message.to, refusalCode);
  const id = await runJobWrite(server.services, (write) => queueMail(write, message));
  await server.waitForJobs();
  return {
    to: message.to,
    loadRow: () => server.services.database("outgoingMails").where({ id }).first(),
    listReceived: () => smtp.receivedMail.filter(({ to }) => to === message.to),
  };
}

test("a sent mail's content is erased", async () => {
  const mail = await sendMail();

  expect(await mail.loadRow()).toMatchObject({ state: "sent", encryptedMessage: null });
});

test("a 4xx refusal keeps the mail queued until it can be sent, once", async () => {
  const mail = await sendMail({ refusalCode: 450 });
  expect(await mail.loadRow()).toMatchObject({
    state: "queued",
    lastError: expect.stringContaining("450"),
  });

  smtp.refusals.delete(mail.to);
  await server.runScheduledJobs();

  await expect.poll(mail.listReceived).toHaveLength(1);
});

test("a 5xx refusal fails the mail with the server's reason", async () => {
  const mail = await sendMail({ refusalCode: 550 });

  expect(await mail.loadRow()).toMatchObject({
    state: "failed",
    lastError: expect.stringMatching(/^550 .*Mailbox unavailable/),
  });
});

test("a 5xx reply to STARTTLS is a settings fault, not a refusal of the mail", async () => {
  const sender = createSmtpSender({ smtpUrl: `${smtp.url}?requireTLS=true`, mailFrom });
  const sending = sender.send({ to: generateEmail(), subject: "Subject", text: "Text" });

  await expect(sending).rejects.not.toBeInstanceOf(MailRejectedError);
});

test("a line break in the subject adds no header", async () => {
  const mail = await sendMail({ subject: "Label\r\nX-Injected: yes" });

  expect(mail.listReceived()[0]!.headerLines.map(({ key }) => key)).not.toContain("x-injected");
});

test("an unsubscribe URL becomes the two one-click headers", async () => {
  const mail = await sendMail({ unsubscribeUrl: "https://example.com/u" });

  expect(mail.listReceived()[0]!.headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      "List-Unsubscribe: <https://example.com/u>",
      "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    ]),
  );
});

function sendMailWithImage(storageKey: string) {
  const image = { label: "Preview", url: "https://example.com", storageKey, aspectRatio: 1 };
  return sendMail(
    composeMail({ to: generateEmail(), subject: "Subject", blocks: [{ type: "image", ...image }] }),
  );
}

test("an image travels as an inline attachment", async () => {
  const content = Buffer.from("JPEG bytes");
  await server.services.storage.write("mail-test/image", content);

  const mail = await sendMailWithImage("mail-test/image");

  expect(mail.listReceived()[0]!.attachments).toMatchObject([
    { contentType: "image/jpeg", related: true, content },
  ]);
});

test("a mail whose image is missing is sent without it", async () => {
  const mail = await sendMailWithImage("mail-test/missing");

  expect(mail.listReceived()[0]!.html).not.toContain("<img");
});
