import "@/i18n/i18n";
import { expect, test } from "vitest";
import { describeActor } from "./describe-actor";

test.each([
  { actorKind: "user", isActorUnconfirmed: false, expected: "Sam Okafor" },
  { actorKind: "guest", isActorUnconfirmed: false, expected: "Sam Okafor (guest)" },
  { actorKind: "guest", isActorUnconfirmed: true, expected: "Sam Okafor (unconfirmed)" },
])("a $actorKind is named $expected", ({ expected, ...event }) => {
  expect(describeActor({ ...event, actor: "Sam Okafor" })).toBe(expected);
});
