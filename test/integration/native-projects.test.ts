import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { APP_LINK_PREFIXES } from "@cropmark/server/push/app-links";
import { afterAll, beforeAll, expect, test } from "vitest";

let directory;

function runExpo(commandArguments, cwd) {
  return promisify(execFile)(
    process.execPath,
    [
      `--env-file=${path.resolve("scripts/expo.env")}`,
      path.resolve("node_modules/expo/bin/cli"),
      ...commandArguments,
    ],
    { cwd, env: { ...process.env, CI: "1", EXPO_PUBLIC_SERVER_URL: "https://proofs.example.com" } },
  );
}

async function findInFile(filePath, pattern) {
  const content = await readFile(path.join(directory, filePath), "utf8");
  return [...content.matchAll(pattern)].map(([, capture]) => capture);
}

const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Cropmark/Info.plist";

// A copy inside the repository resolves its node_modules, and leaves a developer's projects alone.
beforeAll(async () => {
  await mkdir(".data", { recursive: true });
  directory = await mkdtemp(".data/prebuild-");
  for (const name of ["package.json", "app.config.ts", "assets"]) {
    await cp(`packages/app/${name}`, path.join(directory, name), { recursive: true });
  }
  await runExpo(["prebuild", "--no-install"], directory);
}, 180_000);

afterAll(() => rm(directory, { recursive: true }));

test("the native modules have the versions that the Expo SDK expects", async () => {
  const { stdout } = await runExpo(["install", "--check"], "packages/app");
  expect(stdout).toContain("Dependencies are up to date");
});

test("iOS explains only the camera, the local network and the photo library", async () => {
  const expected = ["Camera", "LocalNetwork", "PhotoLibrary"];
  expect(await findInFile(INFO_PLIST, /NS(\w+)UsageDescription/g)).toEqual(expected);
  expect(
    await findInFile(INFO_PLIST, /NS(\w+)UsageDescription<\/key>\s*<string>Cropmark /g),
  ).toEqual(expected);
});

test("the Android manifest adds no needless permission", async () => {
  expect(
    await findInFile(ANDROID_MANIFEST, /android\.permission\.(\w+)"(?! tools:node="remove")/g),
  ).toEqual(["INTERNET", "READ_EXTERNAL_STORAGE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
});

test("both platforms register the app's URL scheme", async () => {
  expect(await findInFile(INFO_PLIST, /URLSchemes<\/key>\s*<array>\s*<string>(\w+)/g)).toEqual([
    "cropmark",
  ]);
  expect(await findInFile(ANDROID_MANIFEST, /android:scheme="(\w+)"/g)).toContain("cropmark");
});

test("both platforms claim the preset server's links", async () => {
  expect(await findInFile("ios/Cropmark/Cropmark.entitlements", /applinks:([\w.]+)/g)).toEqual([
    "proofs.example.com",
  ]);
  expect(
    await findInFile(ANDROID_MANIFEST, /host="proofs.example.com" android:pathPrefix="(.+?)"/g),
  ).toEqual(APP_LINK_PREFIXES);
});
