import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from "../../dev/samples/people.ts";
import { createProof } from "../../dev/scenario/proofs.ts";
import { createTeam, type Team } from "../../dev/scenario/team.ts";
import { createPdf, createPng } from "../support/artwork.ts";
import { type Cluster, startCluster } from "./support/cluster.ts";

const runCommand = promisify(execFile);

const SERVER_OUTPUT = "packages/server/dist";
const WEB_OUTPUT = "packages/app/dist";
/** Each script and each generic family is drawn from a font package of its own. */
const TEXT_IN_EVERY_SCRIPT = "Aa 汉字 한글 عربي עברית हिन्दी ไทย 🙂 ∰";
const SVG_TEXT = ["Arial", "Times New Roman", "Courier New"].map(
  (family) => `<text y="20" font-family="${family}">${TEXT_IN_EVERY_SCRIPT}</text>`,
);

async function listFiles(directory: string, namePattern: RegExp) {
  const names = await readdir(directory, { recursive: true });
  return names.filter((name) => namePattern.test(name)).map((name) => path.join(directory, name));
}

describe("the build's output", () => {
  test("is made from the packages' own source alone", async () => {
    const sources: string[] = [];
    for (const mapPath of await listFiles(SERVER_OUTPUT, /\.map$/)) {
      sources.push(...JSON.parse(await readFile(mapPath, "utf8")).sources);
    }
    const sourcePaths = sources.map((source) => path.posix.join(SERVER_OUTPUT, source));
    const productSourcePattern = /^packages\/\w+\/src\/.*(?<!\.test)\.ts$/;

    expect(sourcePaths).toContain("packages/server/src/main.ts");
    expect(sourcePaths.filter((source) => !productSourcePattern.test(source))).toEqual([]);
  });

  test("holds no sample login", async () => {
    const logins = [SAMPLE_PASSWORD, SAMPLE_ACCOUNTS.owner.email];
    for (const directory of [SERVER_OUTPUT, WEB_OUTPUT]) {
      for (const filePath of await listFiles(directory, /\.(?:js|html|json)$/)) {
        const text = await readFile(filePath, "utf8");
        expect(
          logins.filter((login) => text.includes(login)),
          filePath,
        ).toEqual([]);
      }
    }
  });
});

describe("with only the output and the server's production dependencies", () => {
  let installDirectory: string;
  let cluster: Cluster;
  let team: Team;

  beforeAll(async () => {
    installDirectory = await mkdtemp(path.join(tmpdir(), "cropmark-install-"));
    const manifests = (await readdir("packages")).map((name) => `packages/${name}/package.json`);
    for (const entry of [
      "package.json",
      "package-lock.json",
      ...manifests,
      "test/native/package.json",
      SERVER_OUTPUT,
      WEB_OUTPUT,
    ]) {
      await cp(entry, path.join(installDirectory, entry), { recursive: true });
    }
    const npmArguments = ["ci", "--omit=dev", "--workspace=packages/server"];
    await runCommand("npm", [...npmArguments, "--prefer-offline", "--no-audit"], {
      cwd: installDirectory,
    });
    cluster = await startCluster({ roles: ["all"], installDirectory });
    team = await createTeam(cluster);
  });

  afterAll(async () => {
    await cluster?.stop();
    await rm(installDirectory, { recursive: true });
  });

  test("every lazily loaded module can be imported", async () => {
    const isLibraryModule = /^(?!main\.|.*-worker\.).*\.js$/;
    const filePaths = await listFiles(path.join(installDirectory, SERVER_OUTPUT), isLibraryModule);
    const source = filePaths.map((filePath) => `import "${pathToFileURL(filePath)}";`).join("");

    const importing = runCommand(process.execPath, ["--input-type=module", "--eval", source], {
      env: { SCRATCH_DIRECTORY: installDirectory, GHOSTSCRIPT_PATH: "gs" },
    });

    await expect(importing).resolves.toMatchObject({ stdout: "" });
  });

  test.each([
    ["proof.pdf", () => createPdf()],
    [
      "cmyk.jpg",
      async () =>
        sharp(await createPng())
          .toColourspace("cmyk")
          .jpeg()
          .toBuffer(),
    ],
    [
      "text.svg",
      () =>
        Buffer.from(
          `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="40">${SVG_TEXT.join("")}</svg>`,
        ),
    ],
  ])("%s renders", async (name, createContent) => {
    const { version } = await createProof(team, { file: { name, content: await createContent() } });

    expect(version.renderState).toBe("ready");
  });

  test("a report is typeset in every script", async () => {
    const { project } = await createProof(team, { name: TEXT_IN_EVERY_SCRIPT });

    const { url } = await team.owner.api.call(
      "createReport",
      { params: project, body: {} },
      { timeoutMs: 120_000 },
    );

    expect(await (await fetch(url)).text()).toMatch(/^%PDF/);
  });

  test("the web app is served", async () => {
    const response = await fetch(cluster.url, { headers: { Accept: "text/html" } });

    expect(await response.text()).toContain("<title>Cropmark");
  });
});
