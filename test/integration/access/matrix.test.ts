import { routes } from "@cropmark/contract/route-table";
import { createSignedUrl } from "@cropmark/server/access/signed-urls";
import { mapValues, memoize } from "es-toolkit";
import { io } from "socket.io-client";
import { describe, expect, onTestFinished, test } from "vitest";
import { createProject } from "../../../dev/scenario/proofs.ts";
import { listEvents } from "../../support/projects.ts";
import { listIdFields } from "../../support/routes/input-schemas.ts";
import {
  createProjectRecords,
  createWorkspaceRecords,
  FILE,
} from "../../support/routes/records.ts";
import { startRouteServer } from "../../support/routes/route-server.ts";
import { DRY_RUN_MESSAGE, sendRequest } from "../../support/routes/send-request.ts";
import { buildValidRequest } from "../../support/routes/valid-requests.ts";
import { createCallers } from "./callers.ts";
import {
  EXPECTED_FOREIGN_ID_OUTCOMES,
  EXPECTED_OUTCOMES,
  WRITES_TO_ARCHIVED_PROJECT,
} from "./expectations.ts";

const ROUTE_NAMES = Object.keys(routes);
const READ_ROUTE_NAMES = ROUTE_NAMES.filter(
  (name) =>
    routes[name].method === "GET" && routes[name].response && routes[name].access !== "public",
);

const server = await startRouteServer("trace");
const workspaceRecords = await createWorkspaceRecords(server);
const projectRecords = await createProjectRecords(workspaceRecords, "A-1");
const { owner } = workspaceRecords.team;
const projectInput = { params: { id: projectRecords.project.id } };
const { avatarUrl } = await owner.api.upload("uploadAvatar", {
  file: { name: FILE.name, source: new Blob([FILE.content]) },
});
const records = {
  ...workspaceRecords,
  ...projectRecords,
  report: await owner.api.call("createReport", projectInput, { timeoutMs: 60_000 }),
  avatar: { id: avatarUrl.split("/").at(-1) },
};

// The nearest records that must stay out of reach: another project's, or else another workspace's.
const otherWorkspaceRecords = await createWorkspaceRecords(server);
const otherTeam = otherWorkspaceRecords.team;
const foreignRecords = {
  ...otherWorkspaceRecords,
  ...(await createProjectRecords(workspaceRecords, "A-2")),
  event: (await listEvents(otherTeam.owner.api, (await createProject(otherTeam)).id))[0],
};

const callers = await createCallers(records, foreignRecords);

/** Signs a URL even for a caller who could never obtain one, so that only the policy refuses it. */
function sendAs(caller, request) {
  if (request.route.access.signedUrl && caller.id) {
    const { searchParams } = new URL(createSignedUrl(server.services, { ...request, caller }));
    return sendRequest(server, { ...request, query: searchParams });
  }
  return sendRequest(server, { ...request, token: caller.token, isDryRun: true });
}

function getOutcome({ error }) {
  return !error || error.message === DRY_RUN_MESSAGE ? "success" : error.code;
}

async function tryEveryCaller(send) {
  const replies = {};
  for (const [name, caller] of Object.entries(callers)) replies[name] = await send(caller);
  return mapValues(replies, getOutcome);
}

/** The text of everything that `caller` can read, with no filter on any list. */
const readEverything = memoize(async (caller) => {
  const responses = await Promise.all(
    READ_ROUTE_NAMES.map((name) =>
      sendAs(caller, { ...buildValidRequest(name, records), query: { limit: 200 } }),
    ),
  );
  return responses

    .map(({ text }) => text)
    .join();
});

describe("routes", () => {
  test("each has an expectation", () => {
    expect(new Set(Object.keys(EXPECTED_OUTCOMES))).toEqual(new Set(ROUTE_NAMES));
  });

  test.each(ROUTE_NAMES)("%s admits exactly the expected callers", async (name) => {
    const outcomes = await tryEveryCaller((caller) =>
      sendAs(caller, buildValidRequest(name, records)),
    );
    expect(outcomes).toEqual(EXPECTED_OUTCOMES[name]);
  });
});

describe("a foreign id", () => {
  const cases = ROUTE_NAMES.flatMap((name) =>
    listIdFields(routes[name]).map((field) => `${name} ${field}`),
  );

  test("has an expectation wherever a request can hold one", () => {
    expect(new Set(Object.keys(EXPECTED_FOREIGN_ID_OUTCOMES))).toEqual(new Set(cases));
  });

  test.each(cases)("in %s reaches nothing", async (testCase) => {
    const [name, part, field] = testCase.split(/[ .]/);
    const request = buildValidRequest(name, records);
    request[part][field] = buildValidRequest(name, foreignRecords)[part][field];
    const callerName = Object.keys(callers).find(
      (each) => EXPECTED_OUTCOMES[name][each] === "success",
    );

    const response = await sendAs(callers[callerName], request);

    expect(getOutcome(response)).toBe(EXPECTED_FOREIGN_ID_OUTCOMES[testCase]);
    expect(response.text).not.toContain(foreignRecords.project.id);
  });
});

describe("the grant in a picture's URL", () => {
  const query = new URL(records.version.thumbnailUrl).searchParams;

  test.each([
    ["opens its version's other pictures", "getPreview", records, 200],
    ["does not open its version's original", "downloadVersion", records, 401],
    ["does not open another version", "getPreview", foreignRecords, 401],
  ])("%s", async (_case, name, targets, expected) => {
    const { status } = await sendRequest(server, { ...buildValidRequest(name, targets), query });
    expect(status).toBe(expected);
  });
});

test.each([
  ["a review link's page", records.shareLink.url],
  ["a picture", records.version.thumbnailUrl],
  ["a report", records.report.url],
])("%s forbids referrers", async (_case, url) => {
  const { headers } = await fetch(url, { method: "HEAD" });
  expect(headers.get("referrer-policy")).toBe("no-referrer");
});

function joinRoom({ token }, subscription) {
  const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  return new Promise((resolve) => {
    socket.once("connect_error", (error) => resolve(error.data));
    socket.emit("subscribe", subscription, resolve);
  });
}

describe("socket rooms", () => {
  test.each([
    ["workspace", "getWorkspace"],
    ["project", "getProject"],
  ])("a %s's room admits the callers that %s does", async (resource, routeName) => {
    const subscription = { resource, id: records[resource].id };
    expect(await tryEveryCaller((caller) => joinRoom(caller, subscription))).toEqual(
      EXPECTED_OUTCOMES[routeName],
    );
  });
});

describe("responses", () => {
  const guestNames = ["invitedGuest", "confirmedGuest", "unconfirmedGuest", "viewingGuest"];

  test("give a member the team's content", async () => {
    const words = (await readEverything(callers.member)).match(/(?<=Secret.)\w+/g);
    expect(new Set(words)).toEqual(
      new Set(["brief", "mark", "reply", "discussion", "png", "note", "reason"]),
    );
  });

  test.each(guestNames)("give %s none of the team's content", async (name) => {
    expect(await readEverything(callers[name])).not.toContain("Secret");
  });

  test.each(guestNames)("give %s no address but their own", async (name) => {
    const addresses = (await readEverything(callers[name])).match(/[\w-]+@example\.com/g);
    expect(new Set(addresses)).toEqual(new Set([callers[name].email]));
  });

  test.each([...guestNames, "readKey"])("give %s no shared link", async (name) => {
    expect(await readEverything(callers[name])).not.toContain(records.shareLink.token);
  });

  test.each(["owner", "writeKey"])("give %s no personal link", async (name) => {
    const token = records.invitedGuest.reviewPath.split("/").at(-1);
    expect(await readEverything(callers[name])).not.toContain(token);
  });

  test.each(["removedMember", "otherOwner", "otherProjectGuest", "otherWorkspaceKey"])(
    "give %s nothing about the project",
    async (name) => {
      expect(await readEverything(callers[name])).not.toContain(records.project.id);
    },
  );
});

test("an archived project takes only the expected writes", async () => {
  await owner.api.call("archiveProject", projectInput);
  onTestFinished(() => owner.api.call("restoreProject", projectInput));
  const projectPathPattern =
    /^\/(projects|assets|versions|annotations|comments|reviewers|share-links|reports)\//;
  const acceptedNames = [];

  for (const [name, { method, path }] of Object.entries(routes)) {
    if (method === "GET" || !projectPathPattern.test(path)) continue;
    const response = await sendAs(callers.owner, buildValidRequest(name, records));
    if (getOutcome(response) !== "project_archived") acceptedNames.push(name);
  }

  expect(acceptedNames).toEqual(WRITES_TO_ARCHIVED_PROJECT);
});

// Last, so that the log covers every request and job above.
test.each([
  ["token", /[\da-f]{40}/],
  ["signed URL", /grant=|(user|guest|integration)\.[\da-f-]{36}\./],
  ["mailed code", /(?<![\w.-])\d{8}(?![\w-])/],
  ["signing secret", /whsec_|signing-secret/],
  ["address", /@example\.com/],
  ["comment", /Secret/],
])("the most detailed log holds no %s", (_kind, pattern) => {
  expect(server.logLines.join()).toContain("/guest/enter");
  expect(server.logLines.filter((line) => pattern.test(line))).toEqual([]);
});
