import type { NotificationType } from "@cropmark/contract/notifications/schemas";
import type { Person } from "./project-people.ts";

export interface Recipient extends Person {
  type: NotificationType;
}

function isAmong(person: Person, ids: readonly (string | null)[]): boolean {
  return person.aliasIds.some((id) => ids.includes(id));
}

/** Nobody follows a project that an integration made, and its feedback must still reach someone. */
function findResponsibleMembers(people: Person[]): Person[] {
  const followers = people.filter((person) => person.isFollower);
  return followers.length > 0 ? followers : people.filter((person) => person.isAdmin);
}

export function chooseMentioned(people: Person[], mentionIds: string[]): Recipient[] {
  return people
    .filter((person) => isAmong(person, mentionIds))
    .map((person) => ({ ...person, type: "mention" }));
}

interface MessageAudience {
  mentionIds: string[];
  participantIds: string[];
  /** Whether guests can see the thread. */
  isShared: boolean;
}

/** Gives each person at most one notification, of the most personal type that applies. */
export function chooseMessageRecipients(people: Person[], audience: MessageAudience): Recipient[] {
  const responsibleMembers = new Set(findResponsibleMembers(people));
  return people.flatMap((person): Recipient[] => {
    if (isAmong(person, audience.mentionIds)) return [{ ...person, type: "mention" }];
    if (person.kind !== "user" && !audience.isShared) return [];
    if (isAmong(person, audience.participantIds)) return [{ ...person, type: "reply" }];
    return responsibleMembers.has(person) ? [{ ...person, type: "comment" }] : [];
  });
}

/** Invited reviewers get no mail from here, because their notice waits for their approval step. */
export function chooseVersionRecipients(people: Person[]): Recipient[] {
  return people
    .filter((person) => person.isFollower || person.kind !== "user")
    .map((person) => ({
      ...person,
      type: "version",
      mailTo: person.isInvitedReviewer ? null : person.mailTo,
    }));
}

export function chooseDecisionRecipients(people: Person[]): Recipient[] {
  return findResponsibleMembers(people).map((person) => ({ ...person, type: "decision" }));
}

/** Leaves out the actor, and guests who would get no mail, since only members have a list. */
export function filterReachable(recipients: Recipient[], actorId: string | null): Recipient[] {
  return recipients.filter(
    (person) => !isAmong(person, [actorId]) && (person.kind === "user" || person.mailTo !== null),
  );
}
