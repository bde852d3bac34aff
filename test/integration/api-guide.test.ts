import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { createTeam } from "../../dev/scenario/team.ts";
import { createPng } from "../support/artwork.ts";
import { createApiKey } from "../support/integrations.ts";
import { startFileHost } from "../support/stand-ins/file-host.ts";
import { STAND_IN_ENVIRONMENT } from "../support/stand-ins/http-stand-in.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer({ environment: STAND_IN_ENVIRONMENT });

test("the API guide's examples print what their comments say", async () => {
  const guide = await readFile("docs/api.md", "utf8");
  const script = guide.match(/(?<=```js\n).*?(?=```)/gs)!.join("\n");
  const expectedLines = script.match(/(?<=console\.log.*; \/\/ ).*/g);
  const directory = await mkdtemp(path.join(tmpdir(), "cropmark-guide-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, "proof.mjs"), script);
  await writeFile(path.join(directory, "label.png"), await createPng());
  await using host = await startFileHost();
  const env = {
    CROPMARK_URL: server.url,
    CROPMARK_KEY: (await createApiKey(await createTeam(server))).secret,
    ARTWORK_URL: host.serve("/back.png", { body: await createPng() }),
  };

  const { stdout } = await promisify(execFile)(process.execPath, ["proof.mjs"], {
    cwd: directory,
    env,
  });

  expect(stdout.trim().split("\n")).toEqual(expectedLines);
});
