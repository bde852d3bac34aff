import { expect, test } from "vitest";
import { waitForMail } from "../../../../../dev/scenario/mail.ts";
import { createProject, createProof } from "../../../../../dev/scenario/proofs.ts";
import { inviteReviewer } from "../../../../../dev/scenario/reviewers.ts";
import { createTeam } from "../../../../../dev/scenario/team.ts";
import { setUpTestServer } from "../../../../../test/support/test-server.ts";

const server = await setUpTestServer();
const team = await createTeam(server);

async function getInvitationHtml(projectId: string) {
  const { email } = await inviteReviewer(team, projectId);
  return (await waitForMail(server, { to: email })).html;
}

test("an invitation holds the first page's thumbnail, and no URL of it", async () => {
  const { project, version } = await createProof(team);
  const thumbnail = Buffer.from(await (await fetch(version.thumbnailUrl)).arrayBuffer());

  const html = await getInvitationHtml(project.id);

  expect(html.match(/src="[^"]*"/g)).toEqual([
    `src="data:image/jpeg;base64,${thumbnail.toString("base64")}"`,
  ]);
});

test("an invitation does not show a withdrawn file", async () => {
  const { project, version } = await createProof(team);
  await team.owner.api.call("withdrawAsset", { params: { id: version.assetId } });

  expect(await getInvitationHtml(project.id)).not.toContain("<img");
});

test("an invitation before the first upload has no image", async () => {
  expect(await getInvitationHtml((await createProject(team)).id)).not.toContain("<img");
});
