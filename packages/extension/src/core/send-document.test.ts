import { sendWithFetch } from "@cropmark/client/transport";
import { MAX_FILE_BYTES } from "@cropmark/contract/files/schemas";
import { expect, test } from "vitest";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { createPdf } from "../../../../test/support/artwork.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { createConnection, loadAccount } from "./account.ts";
import { loadDocumentRecord } from "./document-records.ts";
import { getErrorMessage } from "./errors.ts";
import { sendDocument } from "./send-document.ts";

const server = await setUpTestServer();

const PDF = new Uint8Array(await createPdf()).buffer;

/** `network.fault` makes the next upload lose its request or its reply. */
async function createDesigner(sessionOverrides = {}) {
  const { owner, workspace } = await createTeam(server);
  const items = new Map();
  const network = { fault: null };
  const runtime = {
    storage: {
      getItem: async (key) => items.get(key),
      setItem: async (key, value) => void items.set(key, value),
    },
    transport: {
      send: sendWithFetch,
      async upload({ file, ...request }) {
        const { fault } = network;
        network.fault = null;
        const response =
          fault !== "request" && (await sendWithFetch({ ...request, body: file.source }));
        return fault ? Promise.reject(new Error(`Lost the ${fault}`)) : response;
      },
    },
  };
  const account = {
    serverUrl: server.url,
    email: owner.user.email,
    session: { ...owner, ...sessionOverrides },
  };
  const connection = createConnection(runtime, account);
  const newProject = { workspaceId: workspace.id, projectName: "Spring label" };

  /** Resolves to the message that the designer sees. */
  function sendLabel({ target = newProject, exportContent = async () => PDF } = {}) {
    const document = { key: "/artwork/label", name: "label", exportFormat: "pdf", exportContent };
    return sendDocument(connection, { document, target }).then(
      ({ message }) => message,
      getErrorMessage,
    );
  }

  return {
    runtime,
    network,
    sendLabel,
    getLink: async () => (await loadDocumentRecord(connection, "/artwork/label")).link,
    listProjects: () => owner.api.listAll("listProjects", { params: { id: workspace.id } }),
    listVersions: ({ assetId }) => owner.api.listAll("listVersions", { params: { id: assetId } }),
  };
}

test.each(["request", "reply"])(
  "a retry after a lost %s makes one project with one version",
  async (fault) => {
    const designer = await createDesigner();
    designer.network.fault = fault;
    expect(await designer.sendLabel()).toMatch(/^Can’t reach/);

    await designer.sendLabel();

    expect(await designer.listProjects()).toHaveLength(1);
    expect(await designer.listVersions(await designer.getLink())).toHaveLength(1);
  },
);

test("a retry says that the earlier export arrived, and the next send is a new version", async () => {
  const designer = await createDesigner();
  await designer.sendLabel();
  const target = await designer.getLink();
  designer.network.fault = "reply";
  await designer.sendLabel({ target });

  expect(await designer.sendLabel({ target })).toMatch(/^Your last try did arrive, as v2/);
  expect(await designer.sendLabel({ target })).toBe("Sent as v3.");
});

test.each([
  [
    "an oversize",
    async () => new ArrayBuffer(MAX_FILE_BYTES + 1),
    "This export is 201 MB, and the limit is 200 MB",
  ],
  ["a failed", () => Promise.reject(new Error("Host is busy")), "“label” couldn’t be exported"],
])(
  "%s export is explained and leaves no project",
  async (_name, exportContent, expectedMessage) => {
    const designer = await createDesigner();

    expect(await designer.sendLabel({ exportContent })).toContain(expectedMessage);
    expect(await designer.listProjects()).toEqual([]);
  },
);

test("an expired token is renewed and stored", async () => {
  const designer = await createDesigner({ token: "cms_expired" });

  expect(await designer.sendLabel()).toBe("Sent as v1.");
  expect((await loadAccount(designer.runtime)).session.token).toMatch(/^cms_[\da-f]{40}$/);
});
