import { authenticateToken } from "@cropmark/server/access/authenticate";
import { expect, test } from "vitest";
import { createProjectRecords, createWorkspaceRecords } from "../support/routes/records.ts";
import { startRouteServer } from "../support/routes/route-server.ts";
import { sendRequest } from "../support/routes/send-request.ts";
import { buildValidRequest } from "../support/routes/valid-requests.ts";

const CLIENT_ADDRESS = "203.0.113.7";

const server = await startRouteServer("error");
const workspaceRecords = await createWorkspaceRecords(server);
const records = { ...workspaceRecords, ...(await createProjectRecords(workspaceRecords, "A-1")) };
const {
  team: { owner },
  author,
  invitedGuest,
  shareLink,
  workspace,
  importer,
} = records;

// Creating the records has used some points.
await server.services.database("rateLimits").delete();

async function getLinkKey({ token }) {
  const { shareLinkId } = await authenticateToken(server.services.database, token);
  return `${shareLinkId} ${CLIENT_ADDRESS}`;
}

test.each([
  ["codes-per-client", 1_000, "requestSignInCode", owner, CLIENT_ADDRESS],
  ["password-failures-per-client", 300, "logIn", owner, CLIENT_ADDRESS],
  ["phone-codes-per-user", 10, "requestPhoneCode", owner, owner.user.id],
  ["guest-entries", 1_000, "enterAsGuest", owner, `${shareLink.id} ${CLIENT_ADDRESS}`],
  ["guest-codes", 200, "requestGuestCode", author, await getLinkKey(author)],
  ["guest-writes", 3_000, "createComment", invitedGuest, await getLinkKey(invitedGuest)],
  ["reports", 600, "createReport", owner, owner.user.id],
  ["automation-imports", 3_000, "receiveImport", owner, importer.id],
  ["template-previews", 120, "previewTemplate", owner, owner.user.id],
  ["integration-tests", 60, "testIntegration", owner, workspace.id],
])("%s allows %i requests and no more", async (name, limit, routeName, { token }, key) => {
  const headers = { "X-Forwarded-For": CLIENT_ADDRESS };
  const request = { ...buildValidRequest(routeName, records), headers, token, isDryRun: true };
  await sendRequest(server, request);
  await server.services.rateLimiter.consume({ name }, key, limit - 2);

  expect((await sendRequest(server, request)).status).not.toBe(429);
  const refusal = await sendRequest(server, request);
  expect([refusal.status, "retry-after" in refusal.headers]).toEqual([429, true]);
});
