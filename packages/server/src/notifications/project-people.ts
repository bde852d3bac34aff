import type { Knex } from "knex";
import { runPrepared } from "../database/rows.ts";
import { GUEST_PERSON_ID_SQL } from "../feedback/person-ids.ts";
import type { NotificationRow } from "./tables.ts";

/** Someone who could be notified about a project. */
export interface Person {
  id: string;
  kind: NotificationRow["recipientKind"];
  /** Every id under which this person writes or is mentioned. */
  aliasIds: string[];
  /** Null for an unconfirmed guest who has not opted in. */
  mailTo: string | null;
  isAdmin: boolean;
  isFollower: boolean;
  isInvitedReviewer: boolean;
}

const SELECT_PEOPLE_SQL = `
  select users.id, 'user' as kind, array[users.id] as alias_ids, users.email as mail_to,
    memberships.role <> 'member' as is_admin,
    users.id = projects.created_by or reviewers.id is not null or exists (
      select from project_followers where project_id = projects.id and user_id = users.id
    ) as is_follower,
    reviewers.invited_at is not null as is_invited_reviewer
  from projects
  join memberships using (workspace_id)
  join users on users.id = memberships.user_id
  left join reviewers on reviewers.project_id = projects.id and reviewers.email = users.email
    and reviewers.removed_at is null
  where projects.id = :projectId
  union all
  select ${GUEST_PERSON_ID_SQL},
    case when ${GUEST_PERSON_ID_SQL} = guests.id then 'guest' else 'reviewer' end,
    array_remove(array_agg(guests.id) || array_agg(guests.reviewer_id), null),
    min(guests.email) filter (where guests.confirmed_at is not null or opt_ins.guest_id is not null),
    false, false, bool_or(reviewers.invited_at is not null)
  from share_links
  join guests on guests.share_link_id = share_links.id and guests.removed_at is null
  left join guest_mail_opt_ins as opt_ins on opt_ins.guest_id = guests.id
  left join reviewers on reviewers.project_id = share_links.project_id
    and reviewers.email = guests.email and reviewers.removed_at is null
  where share_links.project_id = :projectId and share_links.permission = 'comment'
  group by 1, 2`;

export function listProjectPeople(database: Knex, projectId: string): Promise<Person[]> {
  return runPrepared("listProjectPeople", database.raw(SELECT_PEOPLE_SQL, { projectId }));
}
