import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";
import { findFreePort } from "../../../dev/free-port.ts";
import { waitUntil } from "../../../dev/scenario/wait-until.ts";
import { putS3Resource, S3_CREDENTIALS } from "./s3-requests.ts";

declare module "vitest" {
  interface ProvidedContext {
    storeUrl: string;
  }
}

const FIXED_ARGUMENTS = [
  ["-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-master.peers=none"],
  ["-volume.max=1000", "-master.volumeSizeLimitMB=1024", "-volume.minFreeSpace=100MiB"],
  ["-s3", "-s3.iam=false", "-s3.port.iceberg=0", "-s3.config=s3.json"],
  ["-dir=.", "-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"],
].flat();

async function allocatePortArguments(s3Port: number) {
  const portArguments = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await findFreePort()}`];
  for (const service of ["master", "volume", "filer"]) {
    portArguments.push(`-${service}.port=${await findFreePort()}`);
    portArguments.push(`-${service}.port.grpc=${await findFreePort()}`);
  }
  return portArguments;
}

/** Vitest's global set-up: one S3-compatible store on loopback, with `weed` from PATH. */
export default async function startSeaweedFs(project: TestProject) {
  const directory = await mkdtemp(path.join(tmpdir(), "cropmark-seaweedfs-"));
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = S3_CREDENTIALS;
  const identity = { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
  await writeFile(path.join(directory, "s3.json"), JSON.stringify({ identities: [identity] }));

  const s3Port = await findFreePort();
  const weedArguments = ["server", ...FIXED_ARGUMENTS, ...(await allocatePortArguments(s3Port))];
  const weed = spawn("weed", weedArguments, { cwd: directory, stdio: "ignore" });
  await once(weed, "spawn").catch((cause) => {
    throw new Error("The cluster tests need SeaweedFS's `weed` command on PATH", { cause });
  });
  const exited = once(weed, "exit");
  process.once("exit", () => weed.kill("SIGKILL"));

  const storeUrl = `http://127.0.0.1:${s3Port}`;
  await waitUntil("SeaweedFS to store a file", async () => {
    if (weed.exitCode !== null) throw new Error(`SeaweedFS exited with code ${weed.exitCode}`);
    await putS3Resource(`${storeUrl}/probe`).catch(() => undefined);
    return putS3Resource(`${storeUrl}/probe/file`, "content").catch(() => undefined);
  });
  project.provide("storeUrl", storeUrl);

  return async () => {
    weed.kill("SIGKILL");
    await exited;
    await rm(directory, { recursive: true });
  };
}
