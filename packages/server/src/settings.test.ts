import { expect, test } from "vitest";
import { parseSettings } from "./settings.ts";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://cropmark@db.example.com/cropmark",
  PUBLIC_URL: "https://proofs.example.com",
  APP_SECRET: "s".repeat(32),
  SMTP_URL: "smtp://mail.example.com:587",
  MAIL_FROM: "Studio <proofs@example.com>",
};

test.each(Object.keys(REQUIRED_VARIABLES))("a blank %s is reported as required", (name) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: " " })).toThrow(
    `${name} is required`,
  );
});

test.each([
  ["DATABASE_URL", "mysql://secret@host/name"],
  ["PUBLIC_URL", "example.org"],
  ["PUBLIC_URL", "https://example.org/proofs"],
  ["APP_SECRET", "s".repeat(31)],
  ["SMTP_URL", "mail.example.org:587"],
  ["MAIL_FROM", "nobody"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["OUTBOUND_ALLOW", "http://chat.lan/"],
  ["SMS_GATEWAY", "sms@example.org"],
  ["TRUST_PROXY", "true"],
  ["ROLE", "both"],
  ["METRICS_TOKEN", "abc123"],
  ["S3_URL", "s3://proofs"],
])("%s=%s gives one line that names the setting and not its value", (name, value) => {
  function parseInvalidSettings() {
    return parseSettings({ ...REQUIRED_VARIABLES, [name]: value });
  }

  expect(parseInvalidSettings).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(parseInvalidSettings).not.toThrow(value);
});

test("values are normalised as operators type them", () => {
  const variables = {
    PUBLIC_URL: "https://Proofs.Example.com/\r",
    OUTBOUND_ALLOW: " Chat.lan:8065, [::1],",
  };

  expect(parseSettings({ ...REQUIRED_VARIABLES, ...variables })).toMatchObject({
    publicUrl: "https://proofs.example.com",
    outboundAllow: ["chat.lan:8065", "[::1]"],
  });
});
