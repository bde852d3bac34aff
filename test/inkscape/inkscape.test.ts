import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { extractCode, waitForMail } from "../../dev/scenario/mail.ts";
import { createProof } from "../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../dev/scenario/reviewers.ts";
import { createTeam } from "../../dev/scenario/team.ts";
import { createPng } from "../support/artwork.ts";
import { addMark } from "../support/feedback.ts";
import { setUpTestServer } from "../support/test-server.ts";
import { installExtension } from "./installation.ts";

const server = await setUpTestServer();
const team = await createTeam(server);
const { api, user } = team.owner;
const extension = await installExtension();
afterAll(() => extension.remove());

/** Saves a drawing that is filled by a linked picture of one colour. */
async function saveDrawing(name: string, color = "#ff0000") {
  const svgPath = path.join(extension.directory, `${name}.svg`);
  await writeFile(path.join(extension.directory, "linked.png"), await createPng({ color }));
  await writeFile(
    svgPath,
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="320" height="240">
      <image xlink:href="linked.png" width="320" height="240"/>
    </svg>`,
  );
  return svgPath;
}

async function getMeanColor({ thumbnailUrl }) {
  const { channels } = await sharp(await (await fetch(thumbnailUrl)).arrayBuffer()).stats();
  return channels.map(({ mean }) => Math.round(mean / 255));
}

beforeAll(async () => {
  const svgPath = await saveDrawing("blank");
  const fromIndex = server.sentMail.length;
  await extension.runScript(svgPath, {
    action: "request-code",
    address: server.url,
    email: user.email,
  });
  const code = extractCode(await waitForMail(server, { to: user.email, fromIndex }));
  await extension.runScript(svgPath, { action: "verify-code", code });
});

test("Inkscape sends a drawing with its linked picture as v1, and then as v2", async () => {
  await extension.sendFromInkscape(await saveDrawing("Étiquette", "#ff0000"), {
    action: "new-project",
  });
  await extension.sendFromInkscape(await saveDrawing("Étiquette", "#0000ff"), {
    action: "next-version",
  });
  await server.waitForJobs();

  const [project] = await api.listAll("listProjects", {
    params: { id: team.workspace.id },
    query: { q: "Étiquette" },
  });
  const [asset] = await api.listAll("listAssets", { params: { id: project.id } });
  const versions = await api.listAll("listVersions", { params: { id: asset.id } });
  expect(versions).toMatchObject([
    { number: 2, fileName: "Étiquette.pdf", renderState: "ready" },
    { number: 1, fileName: "Étiquette.pdf", renderState: "ready" },
  ]);
  expect(await Promise.all(versions.map(getMeanColor))).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test("a drawing becomes the next version of a named file", async () => {
  const { project } = await createProof(team, { orderNumber: "#1001" });
  const [{ title }] = await api.listAll("listAssets", { params: { id: project.id } });

  const message = await extension.runScript(await saveDrawing("mug"), {
    action: "existing-project",
    project: "#1001",
    file: title,
  });

  expect(message).toBe("Sent as v2.");
});

test("part of a project's name lists the choices and sends nothing", async () => {
  const { project } = await createProof(team, { name: "Winter catalogue" });

  const message = await extension.runScript(await saveDrawing("cover"), {
    action: "existing-project",
    project: "winter",
  });

  expect(message).toBe(
    "Enter the whole name or the order number of one project.\n• Winter catalogue",
  );
  expect(await api.listAll("listAssets", { params: { id: project.id } })).toHaveLength(1);
});

test.each(["new-project", "existing-project"])(
  "a second %s send to the same project is refused",
  async (action) => {
    const name = `sticker for ${action}`;
    const svgPath = await saveDrawing(name);
    await extension.runScript(svgPath, { action: "new-project" });

    expect(await extension.runScript(svgPath, { action, project: name })).toContain(
      `already in “${name}”`,
    );
  },
);

test("the status names the reviewers and the open marks", async () => {
  const { project, version } = await createProof(team, { name: "Summer poster" });
  await addMark(await inviteReviewer(team, project.id, { name: "Noor Haddad" }), version.id);

  const message = await extension.runScript(await saveDrawing("poster"), {
    action: "status",
    project: "summer POSTER",
  });

  expect(message.split("\n")).toEqual(
    expect.arrayContaining([
      "Summer poster: Active",
      "• Noor Haddad: Not decided",
      "• Comment 1 on v1, page 1 · Noor Haddad: Logo too small",
    ]),
  );
});
