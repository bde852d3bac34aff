import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findMentions, resolveMentions, suggestMentions, type ThreadKind } from "./mentions.ts";
import type { MentionCandidate } from "./schemas.ts";

function createMember(name: string): MentionCandidate {
  return { id: name, name, kind: "member", email: null };
}

function createReviewer(name: string): MentionCandidate {
  return { ...createMember(name), kind: "reviewer" };
}

function resolveNames(
  body: string,
  candidates: MentionCandidate[],
  { threadKind = "shared", chosenIds = [] }: { threadKind?: ThreadKind; chosenIds?: string[] } = {},
) {
  const { ids, unresolved } = resolveMentions({ body, candidates, threadKind, chosenIds });
  return { ids, questions: unresolved.map(({ people }) => people.map(({ name }) => name)) };
}

describe("resolveMentions", () => {
  test.each([
    ["@Sam check", ["Sam Lee", "Alex Kim"], "Sam Lee"],
    ["@Sam check", ["Samantha Roy", "Sam Lee"], "Sam Lee"],
    ["@Sama check", ["Samantha Roy", "Sam Lee"], "Samantha Roy"],
    ["@Sam Ortiz check", ["Sam Lee", "Sam Ortiz"], "Sam Ortiz"],
    ["(@sam), thanks", ["Sam Lee"], "Sam Lee"],
    ["see @Sam’s note", ["Sam Lee"], "Sam Lee"],
    ["@zoe", ["Zoë Adler"], "Zoë Adler"],
    ["@Zoe\u0308 check", ["Zoë Adler"], "Zoë Adler"],
    ["@lukasz", ["Łukasz Nowak"], "Łukasz Nowak"],
    ["@Anne-Marie check", ["Anne Roy", "Anne-Marie Roy"], "Anne-Marie Roy"],
    ["@Anne check", ["Anne Roy", "Anne-Marie Roy"], "Anne Roy"],
    ["请＠李明看一下", ["李明", "李华"], "李明"],
    ["@محمد شكرا", ["محمد علي"], "محمد علي"],
  ])("%j among %j resolves to %s", (body, names, expected) => {
    expect(resolveNames(body, names.map(createMember))).toEqual({ ids: [expected], questions: [] });
  });

  test.each([
    "write to bob@sam.com",
    "https://example.com/@sam",
    "@ Sam",
    "@Samuel",
    "@@",
    "logo@2x",
  ])("%j mentions nobody", (body) => {
    expect(resolveNames(body, [createMember("Sam Lee")])).toEqual({ ids: [], questions: [] });
  });

  const sams = [createMember("Sam Lee"), createMember("Sam Ortiz")];

  test("a name that fits several people is a question", () => {
    expect(resolveNames("@Sam look", sams)).toEqual({
      ids: [],
      questions: [["Sam Lee", "Sam Ortiz"]],
    });
  });

  test("a word that merely starts like a surname settles nothing", () => {
    expect(resolveNames("@Sam or anyone", sams).ids).toEqual([]);
  });

  test("a chosen id answers the question", () => {
    expect(resolveNames("@Sam look", sams, { chosenIds: ["Sam Ortiz"] })).toEqual({
      ids: ["Sam Ortiz"],
      questions: [],
    });
  });

  test("a chosen person is dropped when their name leaves the text", () => {
    expect(resolveNames("look", sams, { chosenIds: ["Sam Ortiz"] }).ids).toEqual([]);
  });

  test("an outside reviewer in the Discussion is a question", () => {
    expect(
      resolveNames("@Dana", [createReviewer("Dana Fox")], { threadKind: "discussion" }),
    ).toEqual({ ids: [], questions: [["Dana Fox"]] });
  });

  test("in the Discussion a member wins over a reviewer with the same first name", () => {
    const candidates = [createReviewer("Sam Fox"), createMember("Sam Lee")];
    expect(resolveNames("@Sam", candidates, { threadKind: "discussion" })).toEqual({
      ids: ["Sam Lee"],
      questions: [],
    });
  });
});

describe("suggestMentions", () => {
  const candidates = ["Alex Leeson", "Lee Park", "Sam Roy"].map(createMember);

  test.each([
    ["@", ["Alex Leeson", "Lee Park", "Sam Roy"]],
    ["hi @lee", ["Lee Park", "Alex Leeson"]],
    ["@Sam R", ["Sam Roy"]],
    ["@Sam ", undefined],
    ["@Sam check", undefined],
    ["bob@", undefined],
  ])("%j suggests %j", (body, expected) => {
    expect(suggestMentions(body, body.length, candidates)?.people.map(({ name }) => name)).toEqual(
      expected,
    );
  });
});

describe("properties", () => {
  const wordArbitrary = fc.constantFrom(
    "Sam",
    "sam",
    "Samantha",
    "Lee",
    "Zoë",
    "O’Neil",
    "Anne-Marie",
    "李明",
    "(Acme)",
    "🙂",
    "Dr.",
  );
  const nameArbitrary = fc
    .array(wordArbitrary, { minLength: 1, maxLength: 3 })
    .map((words) => words.join(" "));
  const candidatesArbitrary = fc.uniqueArray(
    fc.record<MentionCandidate>({
      id: fc.uuid(),
      name: nameArbitrary,
      kind: fc.constantFrom("member", "reviewer"),
      email: fc.constant(null),
    }),
    { minLength: 1, maxLength: 8, selector: ({ id }) => id },
  );
  const bodyArbitrary = fc
    .array(
      fc.oneof(
        nameArbitrary.map((name) => ` @${name}`),
        wordArbitrary,
        fc.string({ unit: "grapheme", maxLength: 3 }),
      ),
    )
    .map((parts) => parts.join(""));

  test("a picked name resolves to that person alone", () => {
    fc.assert(
      fc.property(candidatesArbitrary, (candidates) => {
        const { id, name } = candidates[0]!;
        expect(resolveNames(`Hi @${name} check`, candidates, { chosenIds: [id] })).toEqual({
          ids: [id],
          questions: [],
        });
      }),
    );
  });

  test("a team-only thread never mentions a reviewer, even a chosen one", () => {
    fc.assert(
      fc.property(bodyArbitrary, candidatesArbitrary, (body, candidates) => {
        const chosenIds = candidates.filter(({ kind }) => kind === "reviewer").map(({ id }) => id);
        const { ids } = resolveNames(body, candidates, { threadKind: "teamOnly", chosenIds });
        expect(ids.filter((id) => chosenIds.includes(id))).toEqual([]);
      }),
    );
  });

  test("the Discussion never mentions a reviewer who was not chosen", () => {
    fc.assert(
      fc.property(bodyArbitrary, candidatesArbitrary, (body, candidates) => {
        const { ids } = resolveNames(body, candidates, { threadKind: "discussion" });
        expect(
          candidates.filter(({ id, kind }) => kind === "reviewer" && ids.includes(id)),
        ).toEqual([]);
      }),
    );
  });

  test("the order of the candidates does not matter", () => {
    fc.assert(
      fc.property(bodyArbitrary, candidatesArbitrary, (body, candidates) => {
        expect(resolveNames(body, candidates.toReversed()).ids).toEqual(
          resolveNames(body, candidates).ids,
        );
      }),
    );
  });

  test("matches are ordered, disjoint and inside the body", () => {
    fc.assert(
      fc.property(bodyArbitrary, candidatesArbitrary, (body, candidates) => {
        const offsets = [
          ...findMentions(body, candidates).flatMap(({ start, end }) => [start, end]),
          body.length,
        ];
        expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
      }),
    );
  });
});
