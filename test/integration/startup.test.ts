import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";
import { replaceDatabaseName } from "../../dev/database.ts";
import { createScratchEnvironment } from "../support/scratch-environment.ts";
import { startHttpStandIn } from "../support/stand-ins/http-stand-in.ts";

const { variables, remove } = await createScratchEnvironment();
const otherServer = await startHttpStandIn(() => ({}));
afterAll(() => Promise.all([remove(), otherServer[Symbol.asyncDispose]()]));

test.each([
  ["APP_SECRET", "short"],
  ["DATABASE_URL", replaceDatabaseName(variables.DATABASE_URL, "cropmark_test_missing")],
  ["PORT", new URL(otherServer.url).port],
])("a bad %s stops the built server with one line that names it", async (name, value) => {
  const env = { PATH: process.env.PATH, ...variables, [name]: value };
  const running = promisify(execFile)(process.execPath, ["packages/server/dist/main.js"], { env });

  await expect(running).rejects.toMatchObject({
    code: 1,
    stdout: "",
    stderr: expect.stringMatching(new RegExp(`^.*${name}.*\\n$`)),
  });
});
