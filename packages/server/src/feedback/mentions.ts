import {
  filterMentionable,
  hasMentionSign,
  resolveMentions,
} from "@cropmark/contract/feedback/mentions";
import type { MentionCandidate, MessageInput } from "@cropmark/contract/feedback/schemas";
import { createFieldError } from "@cropmark/contract/http/errors";
import type { List } from "@cropmark/contract/http/pagination";
import { uniq, zip } from "es-toolkit";
import type { Knex } from "knex";
import type { ProjectGrant } from "../access/policy.ts";
import { runBatched } from "../database/batched-query.ts";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { MessageRow } from "./tables.ts";
import type { Thread } from "./threads.ts";

// A member who is also a reviewer appears once, as a member.
const CANDIDATES_SQL = `
  with members as (
    select users.id, display_name as name, 'member' as kind, email
    from memberships join users on users.id = user_id where workspace_id = key."workspaceId"
  )
  select * from members
  union all
  select id, name, 'reviewer', email from reviewers
  where project_id = key."projectId" and removed_at is null
    and email not in (select email from members)`;

const CANDIDATE_KEY_COLUMNS = '"workspaceId" uuid, "projectId" uuid';

export function listMentionCandidates(
  { database }: Services,
  { caller, grant, query }: ApiRequest<"listMentionCandidates">,
): Promise<List<MentionCandidate>> {
  const email = caller.kind === "guest" ? database.raw("null as email") : "email";
  const source = database.raw(
    `json_to_record(?) as key (${CANDIDATE_KEY_COLUMNS}), lateral (${CANDIDATES_SQL}) as candidates`,
    [JSON.stringify(grant)],
  );
  const candidates = database.fromRaw(source).select("id", "name", "kind", email);
  // A guest's app does not know their reviewer id, so it cannot leave them out itself.
  if (caller.kind === "guest" && caller.reviewerId) candidates.whereNot({ id: caller.reviewerId });
  return paginateQuery(candidates, { ...query, orderBy: ["name", "id"] });
}

type MentionColumns = Pick<MessageRow, "mentions" | "mentionNames">;

const NO_MENTIONS: MentionColumns = { mentions: [], mentionNames: [] };

interface MentionLookup {
  grant: ProjectGrant;
  thread: Thread;
  input: MessageInput;
  /** An edit may keep mentioning someone who has left since. */
  previous?: MentionColumns;
}

/** Combines the chosen ids with the typed names that resolve. Throws a 400 for any other id. */
export async function resolveMessageMentions(
  database: Knex,
  { grant, thread, input, previous = NO_MENTIONS }: MentionLookup,
): Promise<MentionColumns> {
  const chosenIds = input.mentions ?? [];
  if (chosenIds.length === 0 && !hasMentionSign(input.body)) return NO_MENTIONS;

  const people = await runBatched<MentionCandidate>(database, {
    name: "listMentionable",
    keyColumns: CANDIDATE_KEY_COLUMNS,
    sql: CANDIDATES_SQL,
    key: grant,
  });
  const candidates = filterMentionable(people, thread.kind);
  const namesById = new Map(zip(previous.mentions, previous.mentionNames));
  for (const { id, name } of candidates) namesById.set(id, name);

  const typed = resolveMentions({
    body: input.body,
    candidates,
    threadKind: thread.kind,
    chosenIds: input.mentions ?? previous.mentions,
  });
  const mentions = uniq([...chosenIds, ...typed.ids]);
  const mentionNames = mentions.flatMap((id) => namesById.get(id) ?? []);
  if (mentionNames.length < mentions.length) {
    throw createFieldError({
      field: "mentions",
      message:
        thread.kind === "teamOnly"
          ? "Only members can be mentioned in a thread that guests can’t see"
          : "Only members and this project’s reviewers can be mentioned",
    });
  }
  return { mentions, mentionNames };
}
