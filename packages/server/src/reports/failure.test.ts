import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { createProject } from "../../../../dev/scenario/proofs.ts";
import { createTeam } from "../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../test/support/test-server.ts";

const server = await setUpTestServer({ environment: { LOG_LEVEL: "silent" } });

test("a report that cannot be stored answers 503 although its request has a receipt", async () => {
  const team = await createTeam(server);
  const project = await createProject(team);
  // A file in the place of the reports' directory makes every write under it fail.
  await writeFile(path.join(server.services.settings.storageDirectory, "reports"), "");

  await expect(
    team.owner.api.call("createReport", { params: { id: project.id }, body: {} }),
  ).rejects.toMatchObject({ status: 503, message: "The report couldn’t be made. Try again." });
});
