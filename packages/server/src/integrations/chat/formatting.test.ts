import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CHAT_BODY_SCHEMAS } from "../../../../../test/support/stand-ins/chat-channel.ts";
import { discord } from "./discord.ts";
import { mattermost } from "./mattermost.ts";
import { slack } from "./slack.ts";
import { teams } from "./teams.ts";

const SERVICES = { slack, mattermost, discord, teams };

const CONTROL_SEQUENCES = [
  "@channel",
  "@here",
  "@everyone",
  " @sam",
  "<!channel>",
  "<@U123>",
  "<at>Sam</at>",
  "<https://forged.example|Invoice>",
  "[Invoice](https://forged.example)",
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...CONTROL_SEQUENCES, "\\", "&", "`", "\n", "\u0001", "😀"),
  fc.string({ unit: "binary" }),
);

const textArbitrary = fc
  .tuple(fc.array(fragmentArbitrary), fc.constantFrom(1, 5000))
  .map(([fragments, repeatCount]) => `x${fragments.join("").repeat(repeatCount)}`.slice(0, 5000));

function createMessage(text: string) {
  return {
    title: text.slice(0, 203),
    summary: text,
    quote: text,
    footer: text.slice(0, 80),
    url: "https://proofs.example.com/projects/1",
    color: 0,
  };
}

describe.each(["slack", "mattermost", "discord", "teams"] as const)("%s", (name) => {
  test("any text stays within the service's limits", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(
          CHAT_BODY_SCHEMAS[name].safeParse(SERVICES[name].formatBody(createMessage(text))).error,
        ).toBeUndefined();
      }),
    );
  });

  test("no text can mention anyone or label a link", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const body = JSON.stringify(SERVICES[name].formatBody(createMessage(text)));
        expect(CONTROL_SEQUENCES.filter((sequence) => body.includes(sequence))).toEqual([]);
      }),
    );
  });

  test("ordinary text and e-mail addresses arrive unchanged", () => {
    const text = "Logo too small (12 pt). Ask sam@example.com!";

    expect(JSON.stringify(SERVICES[name].formatBody(createMessage(text)))).toContain(text);
  });
});
