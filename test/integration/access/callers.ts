import { authenticateToken } from "@cropmark/server/access/authenticate";
import { createNodeClient } from "../../../dev/scenario/client.ts";
import { enterAsGuest, inviteReviewer } from "../../../dev/scenario/reviewers.ts";
import { addMember, generateEmail } from "../../../dev/scenario/team.ts";
import { createApiKey } from "../../support/integrations.ts";
import { confirmAddress } from "../../support/reviews.ts";

async function enterWithDownloads({ server, owner }, projectId) {
  const { token } = await owner.api.call("createShareLink", {
    params: { id: projectId },
    body: { permission: "view", allowDownload: true },
  });
  const body = { token, name: "Pat Printer", email: generateEmail() };
  return createNodeClient(server.url).call("enterAsGuest", { body });
}

async function createCredentials({ team, project, ...records }, foreignRecords) {
  const confirmedGuest = await enterAsGuest(team, project.id);
  await confirmAddress(team, confirmedGuest);
  return {
    owner: team.owner,
    admin: await addMember(team, { role: "admin" }),
    member: records.member,
    invitee: records.invitee,
    removedMember: await addMember(team, { role: "admin" }),
    deletedAccount: await addMember(team, { role: "admin" }),
    otherOwner: foreignRecords.team.owner,
    invitedGuest: records.invitedGuest,
    confirmedGuest,
    unconfirmedGuest: records.author,
    viewingGuest: await enterAsGuest(team, project.id, { permission: "view" }),
    downloadingGuest: await enterWithDownloads(team, project.id),
    otherProjectGuest: foreignRecords.invitedGuest,
    revokedGuest: await enterAsGuest(team, project.id),
    expiredGuest: await enterAsGuest(team, project.id),
    removedReviewer: await inviteReviewer(team, project.id),
    writeKey: records.writeKey,
    readKey: await createApiKey(team, { access: "read" }),
    revokedKey: await createApiKey(team),
    otherWorkspaceKey: foreignRecords.writeKey,
  };
}

async function endAccess({ server, owner: { api }, workspace }, callers) {
  await api.call("removeMember", {
    params: { id: workspace.id, userId: callers.removedMember.id },
  });
  await callers.deletedAccount.api.call("deleteAccount", {});
  await api.call("revokeShareLink", { params: { id: callers.revokedGuest.shareLinkId } });
  await server.services
    .database("shareLinks")
    .where({ id: callers.expiredGuest.shareLinkId })
    .update({ expiresAt: new Date(0) });
  await api.call("removeReviewer", {
    params: { id: callers.removedReviewer.reviewerId },
    body: { reason: "Secret reason" },
  });
  await api.call("revokeIntegration", { params: { id: callers.revokedKey.id } });
}

/** Every kind of caller by name. Each has its `token`, and its `kind` and `id` for signed URLs. */
export async function createCallers(records, foreignRecords) {
  const { database } = records.team.server.services;
  const credentials = await createCredentials(records, foreignRecords);
  const callers = { nobody: {} };
  for (const [name, { api, secret, token = secret }] of Object.entries(credentials)) {
    callers[name] = { ...(await authenticateToken(database, token)), token, api };
  }
  await endAccess(records.team, callers);
  return callers;
}
