import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { getReviewPath } from "@cropmark/contract/app-paths";
import { ApiError, createLinkInactiveError } from "@cropmark/contract/http/errors";
import { FAKE_SERVER_URL } from "../records.ts";

function startSession({ sessions }, user) {
  const caller = { ...user, kind: "user", name: user.displayName };
  return sessions.insert({
    token: randomUUID(),
    refreshToken: randomUUID(),
    user: { avatarUrl: null, ...user },
    caller,
  });
}

function isLinkActive(link) {
  return link && !link.revoked && !(Date.parse(link.expiresAt) <= Date.now());
}

export function requireActiveLink(link) {
  if (!isLinkActive(link)) throw createLinkInactiveError();
  return link;
}

export const accessHandlers = {
  getHealth: () => ({ status: "ready" }),
  getSignInOptions: () => ({
    smsEnabled: false,
    signUp: "open",
    hasPhoneApp: true,
    publicUrl: FAKE_SERVER_URL,
  }),

  logIn(records, { body }) {
    const user = records.users.find(body);
    if (!user)
      throw new ApiError({ code: "wrong_credentials", message: "Wrong e-mail or password" });
    return startSession(records, user);
  },

  requestSignInCode({ users }, { body: { email } }) {
    for (const user of users.list({ email })) user.code = String(randomInt(1e7, 1e8));
  },

  verifySignInCode(records, { body: { email, code } }) {
    const user = records.users.find({ email, code });
    if (!user) throw new ApiError({ code: "wrong_code", message: "This code is wrong" });
    user.code = null;
    return startSession(records, user);
  },

  refreshSession: (records, { body }) => startSession(records, records.sessions.find(body).user),
  logOut: ({ sessions }, { body }) => sessions.remove(sessions.find(body)?.id),
  deleteAccount: ({ users }, { caller }) => void (users.get(caller.id).password = null),

  getPushSupport: () => ({ platforms: ["ios", "android"] }),
  registerPushDevice: ({ users }, { caller, body }) =>
    void (users.get(caller.id).pushDevice = body),

  createShareLink({ shareLinks }, { key, caller, params, body }) {
    const token = randomBytes(16).toString("hex");
    const url = FAKE_SERVER_URL + getReviewPath(token);
    return shareLinks.insert({
      id: key,
      projectId: params.id,
      token,
      url,
      expiresAt: null,
      revoked: false,
      creatorName: caller.name,
      ...body,
    });
  },
  listShareLinks: ({ shareLinks }, { params }) => shareLinks.list({ projectId: params.id }),
  revokeShareLink: ({ shareLinks }, { params }) => void (shareLinks.get(params.id).revoked = true),

  getReviewLink({ shareLinks, projects, workspaces, assets }, { params }) {
    const link = shareLinks.find(params);
    const project = projects.get(link?.projectId);
    return {
      ...link,
      state: isLinkActive(link) ? "active" : "inactive",
      kind: "shared",
      senderName: link.creatorName,
      workspaceName: workspaces.get(project.workspaceId).name,
      projectName: project.name,
      firstVersionId: assets.find({ projectId: project.id })?.currentVersionId ?? null,
      preview: null,
    };
  },

  enterAsGuest({ shareLinks, sessions }, { key, body: { token, name, email } }) {
    const link = requireActiveLink(shareLinks.find({ token }));
    const guest = {
      kind: "guest",
      id: key,
      shareLinkId: link.id,
      name,
      email,
      isConfirmed: false,
      link,
    };
    return { ...link, ...sessions.insert({ token: randomUUID(), caller: guest }), guest };
  },
};
