import { foldText } from "../projects/fold-text.ts";
import type { MentionCandidate } from "./schemas.ts";

/** Reviewers see a `shared` thread only, but can be mailed one `discussion` message. */
export type ThreadKind = "shared" | "teamOnly" | "discussion";

interface Named {
  id: string;
  name: string;
}

/** One `@name` in a body, with the people who fit it best. `start` is the index of the `@`. */
export interface MentionMatch<Person extends Named = MentionCandidate> {
  start: number;
  end: number;
  people: Person[];
}

/** An at sign that is not part of an e-mail address or a URL. */
const MENTION_SIGN_PATTERN = /(?<![\w/])[@＠]/g;
const WORD_CONTINUATION_PATTERN = /^-?[\p{L}\p{N}\p{M}_]/u;
/** Thai, kana, Han and Hangul put no space between a name and the next word. */
const UNSPACED_SCRIPT_PATTERN = /^[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
/** In UTF-16 code units, of which a name's 80 characters can take two each. */
const MAX_NAME_LENGTH = 160;
/** Bounds the work for one body. Later at signs are plain text. */
const MAX_SIGN_COUNT = 200;

/** The longest run of whole words of a name wins. Failing that, a prefix of the first name fits. */
function matchMention<Person extends Named>(
  body: string,
  start: number,
  entries: { person: Person; name: string }[],
): MentionMatch<Person> | undefined {
  let bestMatch: MentionMatch<Person> | undefined;
  let prefixed = entries;
  const maxEnd = Math.min(body.length, start + 1 + MAX_NAME_LENGTH);
  for (let end = start + 2; end <= maxEnd && prefixed.length > 0; end++) {
    const typed = foldText(body.slice(start + 1, end));
    const following = body.slice(end, end + 3);
    prefixed = prefixed.filter(({ name }) => name.startsWith(typed));
    const isWordEnd = !WORD_CONTINUATION_PATTERN.test(following);
    const exact = prefixed.filter(({ name }) => name === typed || name[typed.length] === " ");
    if (exact.length > 0 && (isWordEnd || UNSPACED_SCRIPT_PATTERN.test(following))) {
      bestMatch = { start, end, people: exact.map((entry) => entry.person) };
    } else if (prefixed.length > 0 && isWordEnd) {
      bestMatch ??= { start, end, people: prefixed.map((entry) => entry.person) };
    }
  }
  return bestMatch;
}

/** Finds each `@name` that fits one of `people`, ignoring case and accents. Matches never overlap. */
export function findMentions<Person extends Named>(
  body: string,
  people: readonly Person[],
): MentionMatch<Person>[] {
  const entries = people.map((person) => ({ person, name: foldText(person.name) }));
  const matches: MentionMatch<Person>[] = [];
  for (const sign of [...body.matchAll(MENTION_SIGN_PATTERN)].slice(0, MAX_SIGN_COUNT)) {
    if (sign.index < (matches.at(-1)?.end ?? 0)) continue;
    const match = matchMention(body, sign.index, entries);
    if (match) matches.push(match);
  }
  return matches;
}

export function hasMentionSign(body: string): boolean {
  return body.search(MENTION_SIGN_PATTERN) >= 0;
}

export function canSeeThread({ kind }: MentionCandidate, threadKind: ThreadKind): boolean {
  return kind === "member" || threadKind === "shared";
}

export function filterMentionable(
  candidates: readonly MentionCandidate[],
  threadKind: ThreadKind,
): MentionCandidate[] {
  return candidates.filter(({ kind }) => kind === "member" || threadKind !== "teamOnly");
}

interface MentionRequest {
  body: string;
  candidates: readonly MentionCandidate[];
  threadKind: ThreadKind;
  /** The people whom the author picked. */
  chosenIds: readonly string[];
}

interface MentionResolution {
  ids: string[];
  /** Names that fit several people, or only people who cannot see the thread. */
  unresolved: MentionMatch[];
}

/** A typed name resolves when it was picked, or when it fits one person who can see the thread. */
export function resolveMentions(request: MentionRequest): MentionResolution {
  const { body, candidates, threadKind, chosenIds } = request;
  const ids = new Set<string>();
  const unresolved: MentionMatch[] = [];
  for (const match of findMentions(body, filterMentionable(candidates, threadKind))) {
    const chosen = match.people.filter(({ id }) => chosenIds.includes(id));
    const readers = match.people.filter((person) => canSeeThread(person, threadKind));
    if (chosen.length === 0 && readers.length !== 1) unresolved.push(match);
    else for (const { id } of chosen.length > 0 ? chosen : readers) ids.add(id);
  }
  return { ids: [...ids], unresolved };
}

/** The people to offer for the `@name` that ends at `caretIndex`. Any word of a name can match. */
export function suggestMentions(
  body: string,
  caretIndex: number,
  candidates: readonly MentionCandidate[],
): MentionMatch | undefined {
  const start = [...body.slice(0, caretIndex).matchAll(MENTION_SIGN_PATTERN)].at(-1)?.index;
  if (start === undefined || caretIndex - start > MAX_NAME_LENGTH) return undefined;
  const query = ` ${foldText(body.slice(start + 1, caretIndex))}`;
  // A space may have ended the mention, and Enter must then send instead of picking someone.
  if (query.length > 1 && query.endsWith(" ")) return undefined;
  const ranked = candidates
    .map((person) => ({ person, index: ` ${foldText(person.name)}`.indexOf(query) }))
    .filter(({ index }) => index >= 0);
  const people = [
    ...ranked.filter(({ index }) => index === 0),
    ...ranked.filter(({ index }) => index > 0),
  ].map(({ person }) => person);
  return people.length > 0 ? { start, end: caretIndex, people } : undefined;
}
