import { describe, expect, test } from "vitest";
import { createProject, createProof } from "../../../../dev/scenario/proofs.ts";
import { addMember, createTeam, generateEmail } from "../../../../dev/scenario/team.ts";
import { inviteByMail, listReviewers } from "../../../../test/support/reviews.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { type MailMessage, MailRejectedError } from "../mail/mail-sender.ts";
import { INVITATIONS_PER_WORKSPACE } from "../workspaces/invitation-limit.ts";
import { removeMember } from "../workspaces/members.ts";
import { runJobWrite } from "../writes/run-write.ts";
import { findLinkByToken } from "./links.ts";

const errorsByAddress = new Map<string, Error>();

async function sendOrRefuse(message: MailMessage) {
  if (errorsByAddress.has(message.to)) throw errorsByAddress.get(message.to);
  server.sentMail.push(message);
}

const server = await setUpTestServer({ mailSender: { send: sendOrRefuse } });
const team = await createTeam(server);
const { api } = team.owner;

function sendInvitations(projectId: string, body) {
  return api.call("inviteReviewers", { params: { id: projectId }, body });
}

async function listMailTo(email: string) {
  await server.runScheduledJobs();
  return server.sentMail.filter(({ to }) => to === email);
}

test("each address makes one reviewer, however it is written", async () => {
  const project = await createProject(team);
  const emails = ["Ann Lee <Ann@Example.com>", " ann@example.com ", "bob.ray@example.com"];

  expect((await sendInvitations(project.id, { emails })).items).toMatchObject([
    { name: "Ann Lee", email: "ann@example.com", isRequired: true },
    { name: "Bob Ray", email: "bob.ray@example.com", isRequired: true },
  ]);
  expect(await listMailTo("ann@example.com")).toHaveLength(1);
});

test("each bad address is named, and nobody is invited", async () => {
  const project = await createProject(team);
  const request = sendInvitations(project.id, { emails: ["ann@", generateEmail(), "bob"] });

  await expect(request).rejects.toMatchObject({
    fields: {
      "emails.0": expect.stringContaining("ann@"),
      "emails.2": expect.stringContaining("bob"),
    },
  });
  expect(await listReviewers(team, project.id)).toEqual([]);
});

test("a send takes 20 addresses and refuses 21", async () => {
  const project = await createProject(team);
  const emails = Array.from({ length: 21 }, () => generateEmail());

  await expect(sendInvitations(project.id, { emails })).rejects.toMatchObject({ status: 400 });
  expect((await sendInvitations(project.id, { emails: emails.slice(1) })).items).toHaveLength(20);
});

test("a workspace sends 2,000 invitations a day and no more", async () => {
  const busyTeam = await createTeam(server);
  const project = await createProject(busyTeam);
  await server.services.rateLimiter.consume(
    INVITATIONS_PER_WORKSPACE,
    busyTeam.workspace.id,
    1_999,
  );
  await inviteByMail(busyTeam, project.id, generateEmail());
  await expect(inviteByMail(busyTeam, project.id, generateEmail())).rejects.toMatchObject({
    status: 429,
  });
});

test("held invitations count towards the daily limit when they are sent", async () => {
  const busyTeam = await createTeam(server);
  const { owner } = busyTeam;
  const params = { id: (await createProof(busyTeam)).project.id };
  await server.services.rateLimiter.consume(
    INVITATIONS_PER_WORKSPACE,
    busyTeam.workspace.id,
    2_000,
  );
  await owner.api.call("inviteReviewers", {
    params,
    body: { emails: [generateEmail()], hold: true },
  });
  await expect(owner.api.call("sendHeldInvitations", { params })).rejects.toMatchObject({
    status: 429,
  });
});

test("a member's personal link ends with their removal", async () => {
  const { user } = await addMember(team);
  const token = await inviteByMail(team, (await createProject(team)).id, user.email);
  const link = await runJobWrite(server.services, async (write) => {
    await removeMember(write, { workspaceId: team.workspace.id, userId: user.id });
    return findLinkByToken(write.database, token);
  });
  expect(link.isActive).toBe(false);
});

test("the mail carries the message as text, and no member's address", async () => {
  const project = await createProject(team);
  const email = generateEmail();
  await sendInvitations(project.id, { emails: [email], message: "<b>By Friday</b>" });

  const [mail] = await listMailTo(email);
  expect(mail.html).toContain("&lt;b&gt;By Friday&lt;/b&gt;");
  expect(JSON.stringify(mail)).not.toContain(team.owner.user.email);
});

test("an invitation without a step joins the first step in use", async () => {
  const project = await createProject(team);
  await sendInvitations(project.id, { emails: [generateEmail()], step: 3 });
  const { items } = await sendInvitations(project.id, { emails: [generateEmail()] });
  expect(items).toMatchObject([{ step: 3 }]);
});

test("inviting an address again mails the same link", async () => {
  const project = await createProject(team);
  const email = generateEmail();
  const token = await inviteByMail(team, project.id, email);
  expect(await inviteByMail(team, project.id, email)).toBe(token);
});

async function inviteWithError(error: Error) {
  const project = await createProject(team);
  const email = generateEmail();
  errorsByAddress.set(email, error);
  await sendInvitations(project.id, { emails: [email] });
  await server.waitForJobs();
  return (await listReviewers(team, project.id))[0];
}

describe("an invitation that the mail server", () => {
  test("rejects shows as failed, and resending it delivers one copy", async () => {
    const { id, email, lastMail } = await inviteWithError(new MailRejectedError("550 Refused"));
    expect(lastMail?.state).toBe("failed");

    errorsByAddress.delete(email);
    await api.call("resendInvitation", { params: { id } });
    expect(await listMailTo(email)).toHaveLength(1);
  });

  test("defers shows as retrying, and resending it replaces the waiting copy", async () => {
    const { id, email, lastMail } = await inviteWithError(new Error("451 Try again later"));
    expect(lastMail?.state).toBe("retrying");

    await api.call("resendInvitation", { params: { id } });
    await server.waitForJobs();
    errorsByAddress.delete(email);
    expect(await listMailTo(email)).toHaveLength(1);
  });
});

async function holdInvitation(projectId: string, email = generateEmail()) {
  await sendInvitations(projectId, { emails: [email], hold: true });
  return email;
}

describe("an invitation on hold", () => {
  test("makes its reviewer required without mailing them", async () => {
    const { project } = await createProof(team);
    const email = await holdInvitation(project.id);

    expect(await listMailTo(email)).toEqual([]);
    expect(await listReviewers(team, project.id)).toMatchObject([
      { isHeld: true, isRequired: true },
    ]);
  });

  test("is mailed once when the proof is sent", async () => {
    const { project } = await createProof(team);
    const email = await holdInvitation(project.id);
    await api.call("sendHeldInvitations", { params: { id: project.id } });
    await holdInvitation(project.id, email);
    await api.call("sendHeldInvitations", { params: { id: project.id } });

    expect(await listMailTo(email)).toHaveLength(1);
  });

  test("cannot be sent before there is a file", async () => {
    const project = await createProject(team);
    await holdInvitation(project.id);
    const request = api.call("sendHeldInvitations", { params: { id: project.id } });
    await expect(request).rejects.toMatchObject({ status: 409 });
  });
});
