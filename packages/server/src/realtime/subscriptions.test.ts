import { io } from "socket.io-client";
import { expect, onTestFinished, test, vi } from "vitest";
import { createProject, createProof } from "../../../../dev/scenario/proofs.ts";
import { enterAsGuest } from "../../../../dev/scenario/reviewers.ts";
import { addMember, createTeam } from "../../../../dev/scenario/team.ts";
import { addMark } from "../../../../test/support/feedback.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
const { project, version } = await createProof(team);

function connectSocket(token) {
  const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  return socket;
}

async function subscribe({ token }, subscription = { resource: "project", id: project.id }) {
  const socket = connectSocket(token);
  const messages = [];
  socket.onAny((_name, message) => messages.push(message));
  return { socket, messages, reply: await socket.emitWithAck("subscribe", subscription) };
}

test("an unknown token cannot connect", async () => {
  const socket = connectSocket("cms_unknown");
  const error = await new Promise((resolve) => socket.once("connect_error", resolve));
  expect(error.data.error.code).toBe("unauthenticated");
});

test("another workspace's owner cannot join a project's room", async () => {
  const { reply } = await subscribe((await createTeam(server)).owner);
  expect(reply.error.code).toBe("not_found");
});

test("a guest cannot join the workspace's room", async () => {
  const { reply } = await subscribe(await enterAsGuest(team, project.id), {
    resource: "workspace",
    id: team.workspace.id,
  });
  expect(reply.error.code).toBe("not_found");
});

test("a guest hears of neither Discussion nor team-only marks", async () => {
  const { messages } = await subscribe(await enterAsGuest(team, project.id));
  await team.owner.api.call("createComment", {
    params: { id: project.id },
    body: { body: "Internal" },
  });
  await addMark(team.owner, version.id, { teamOnly: true });
  const sharedPin = await addMark(team.owner, version.id);
  await expect
    .poll(() => messages)
    .toMatchObject([{ type: "annotation.created", annotationId: sharedPin.id }]);
});

test("a socket is disconnected within 30 seconds of its caller's access ending", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { id } = await createProject(team);
  const member = await addMember(team);
  const callers = [member, await enterAsGuest(team, id)];
  const listeners = await Promise.all(
    callers.map((caller) => subscribe(caller, { resource: "project", id })),
  );

  await server.services.database("memberships").where({ userId: member.user.id }).delete();
  await server.services
    .database("shareLinks")
    .where({ projectId: id })
    .update({ expiresAt: new Date() });
  vi.advanceTimersByTime(30_000);

  await expect.poll(() => listeners.map(({ socket }) => socket.connected)).toEqual([false, false]);
  expect(listeners.map(({ messages }) => messages.at(-1).error.code)).toEqual([
    "not_found",
    "link_inactive",
  ]);
});
