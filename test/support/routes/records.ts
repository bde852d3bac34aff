import { createUnsubscribeParts } from "@cropmark/server/notifications/unsubscribe";
import { createProof, uploadVersion } from "../../../dev/scenario/proofs.ts";
import { enterAsGuest, inviteReviewer } from "../../../dev/scenario/reviewers.ts";
import { addMember, createTeam, signUp } from "../../../dev/scenario/team.ts";
import { createPng } from "../artwork.ts";
import { addComment, addMark } from "../feedback.ts";
import {
  connectShopify,
  createApiKey,
  createIntegration,
  listDeliveries,
} from "../integrations.ts";
import { listEvents } from "../projects.ts";
import { listReviewers, requestChanges } from "../reviews.ts";

/** Wider than a preview, so that it has tiles. */
export const FILE = { name: "label.png", content: await createPng({ width: 2_100, height: 16 }) };

/** One of each record that belongs to a workspace. */
export async function createWorkspaceRecords(server) {
  const { receiverUrl } = server;
  const team = await createTeam(server);
  const { owner, workspace, stages } = team;
  const invitee = await signUp(server);
  const writeKey = await createApiKey(team);
  const integration = await createIntegration(team, "automation", {
    url: receiverUrl,
    events: ["project.approved"],
  });
  await owner.api.call("testIntegration", { params: { id: integration.id } });
  return {
    team,
    receiverUrl,
    workspace,
    stage: stages[0],
    nextStage: stages[1],
    member: await addMember(team),
    invitee,
    invitation: await owner.api.call("inviteMember", {
      params: { id: workspace.id },
      body: { email: invitee.user.email },
    }),
    writeKey,
    hook: await writeKey.api.call("subscribeHook", {
      body: { url: receiverUrl, events: ["project.approved"] },
    }),
    integration,
    delivery: (await listDeliveries(team, integration))[0],
    unsubscribeToken: createUnsubscribeParts(server.services, invitee.user.email)
      .unsubscribeUrl.split("/")
      .at(-1),
    store: await connectShopify(team),
    importer: await createIntegration(team, "automation", { direction: "in" }),
  };
}

/** Everything that only the team may see holds the word "Secret". */
async function addTeamContent({ owner }, { id, projectId }) {
  const teamMark = await addMark(owner, id, { body: "Secret mark", teamOnly: true });
  await addComment(owner, projectId, { annotationId: teamMark.id, body: "Secret reply" });
  await addComment(owner, projectId, { body: "Secret discussion" });
  const withdrawn = await uploadVersion(owner, {
    projectId,
    file: { ...FILE, name: "Secret.png" },
  });
  await owner.api.call("createDecision", {
    params: { id: projectId },
    body: { versionId: withdrawn.id, kind: "changes_requested", note: "Secret note" },
  });
  await owner.api.call("withdrawAsset", { params: { id: withdrawn.assetId } });
}

/** One of each record that belongs to a project. `author` wrote its annotation and its comment. */
export async function createProjectRecords({ team, receiverUrl }, orderNumber) {
  const { api } = team.owner;
  const { project, version } = await createProof(team, {
    orderNumber,
    description: "Secret brief",
    file: FILE,
  });
  const params = { id: project.id };
  const invitedGuest = await inviteReviewer(team, project.id);
  const author = await enterAsGuest(team, project.id);
  const annotation = await addMark(author, version.id);
  await requestChanges(author, version);
  await addTeamContent(team, version);
  return {
    project,
    asset: { id: version.assetId },
    version,
    invitedGuest,
    reviewer: (await listReviewers(team, project.id))[0],
    author,
    annotation,
    comment: await addComment(author, project.id, { annotationId: annotation.id }),
    shareLink: await api.call("createShareLink", { params, body: { permission: "comment" } }),
    urlUpload: await api.call("createUrlUpload", { params, body: { url: receiverUrl } }),
    event: (await listEvents(api, project.id))[0],
  };
}
