import { randomUUID } from "node:crypto";
import { routes } from "@cropmark/contract/route-table";
import { generateEmail } from "../../../dev/scenario/team.ts";
import { createShopifyOrder, signShopifyWebhook } from "../stand-ins/shopify-store.ts";
import { FILE } from "./records.ts";

const WRONG_CODE = "00000000";
const WRONG_PASSWORD = "not the password";
const PHONE_NUMBER = "+447700900123";
const PIN = { page: 1, shape: "pin", geometry: { x: 0.5, y: 0.5 }, color: "#e5484d" };

function buildAccountInputs({ team, avatar, unsubscribeToken }) {
  const email = generateEmail();
  const { refreshToken } = team.owner;
  return {
    requestSignInCode: { body: { email } },
    verifySignInCode: { body: { email, code: WRONG_CODE } },
    logIn: { body: { email, password: WRONG_PASSWORD } },
    refreshSession: { body: { refreshToken } },
    logOut: { body: { refreshToken } },
    updateProfile: { body: { displayName: "Renamed" } },
    changePassword: { body: { currentPassword: WRONG_PASSWORD, password: "a new password" } },
    requestPhoneCode: { body: { phoneNumber: PHONE_NUMBER } },
    confirmPhone: { body: { phoneNumber: PHONE_NUMBER, code: WRONG_CODE } },
    uploadAvatar: { body: FILE.content },
    getAvatar: { params: { id: avatar?.id } },
    markNotificationsRead: { body: { ids: [randomUUID()] } },
    setMailPreferences: { body: { mutedTopics: [] } },
    getMailPreferencesByToken: { params: { token: unsubscribeToken } },
    setMailPreferencesByToken: { params: { token: unsubscribeToken }, body: { mutedTopics: [] } },
    registerPushDevice: { body: { platform: "ios", deviceToken: randomUUID() } },
  };
}

function buildWorkspaceInputs({ nextStage, member, invitation, project }) {
  const userId = member.user.id;
  const named = { body: { name: "Renamed" } };
  const filtered = { query: { awaitedUserId: userId } };
  return {
    createWorkspace: named,
    updateWorkspace: named,
    createStage: named,
    updateStage: named,
    deleteStage: { query: { targetStageId: nextStage.id } },
    changeMemberRole: { params: { userId }, body: { role: "admin" } },
    removeMember: { params: { userId } },
    transferOwnership: { body: { userId } },
    inviteMember: { body: { email: generateEmail() } },
    revokeMemberInvitation: { params: { invitationId: invitation.id } },
    getMemberInvitation: { params: { id: invitation.id } },
    acceptMemberInvitation: { params: { id: invitation.id } },
    createProject: named,
    listProjects: filtered,
    getBoard: filtered,
    listCards: filtered,
    updateProject: { body: { stageId: nextStage.id, afterProjectId: project.id } },
  };
}

function buildProofInputs({ asset, version, annotation, comment, reviewer }) {
  const message = { body: "Edited", mentions: [reviewer.id] };
  return {
    uploadVersion: { query: { fileName: FILE.name, assetId: asset.id }, body: FILE.content },
    renameAsset: { body: { title: "Renamed" } },
    getTile: { params: { level: 0, column: 0, row: 0 } },
    getComparison: { query: { olderVersionId: version.id } },
    createAnnotation: { body: { ...PIN, ...message } },
    updateAnnotation: { body: message },
    createComment: { body: { ...message, annotationId: annotation.id, parentId: comment.id } },
    listComments: { query: { threadId: annotation.id } },
    updateComment: { body: message },
    markMessagesRead: { body: { messageIds: [comment.id] } },
  };
}

function buildReviewInputs({ version, shareLink: { token } }) {
  return {
    createShareLink: { body: { permission: "view" } },
    inviteReviewers: { body: { emails: [generateEmail()] } },
    getReviewLink: { params: { token } },
    getLinkPreview: { params: { id: version.id }, query: { grant: token } },
    enterAsGuest: { body: { token, name: "Gail Guest", email: generateEmail() } },
    renameGuest: { body: { name: "Renamed" } },
    confirmGuest: { body: { code: WRONG_CODE } },
    setGuestMailOptIn: { body: { isGiven: true } },
    createDecision: { body: { versionId: version.id, kind: "changes_requested" } },
    createDecisionBatch: { body: { versionIds: [version.id], kind: "changes_requested" } },
    updateReviewer: { body: { step: 2 } },
    removeReviewer: { body: { reason: "On leave" } },
  };
}

function buildIntegrationInputs(records) {
  const { receiverUrl, delivery, store, importer, hook, project, asset, urlUpload, event } =
    records;
  return {
    createIntegration: { body: { kind: "api_key", config: { name: "Orders" } } },
    updateIntegration: { body: { config: { name: "Renamed" } } },
    retryDelivery: { params: { deliveryId: delivery.id } },
    previewTemplate: { body: { direction: "out", template: "{}" } },
    receiveStoreOrder: { params: { id: store.id }, ...signShopifyWebhook(createShopifyOrder()) },
    receiveImport: {
      params: { token: importer.webhookUrl.split("/").at(-1) },
      body: { orderNumber: "IMPORT-1" },
    },
    getProjectByOrderNumber: { params: { orderNumber: project.orderNumber } },
    listWorkspaceEvents: { query: { cursor: event.id } },
    createUrlUpload: { body: { url: receiverUrl, assetId: asset.id } },
    getUrlUpload: { params: { uploadId: urlUpload.id } },
    subscribeHook: { body: { url: receiverUrl } },
    unsubscribeHook: { params: { id: hook.id } },
  };
}

/** A request to the named route that passes validation and refers to `records`. */
export function buildValidRequest(name, records) {
  const route = routes[name];
  const inputs = {
    ...buildAccountInputs(records),
    ...buildWorkspaceInputs(records),
    ...buildProofInputs(records),
    ...buildReviewInputs(records),
    ...buildIntegrationInputs(records),
  };
  const params = { id: records[route.access.resource]?.id, page: 1, ...inputs[name]?.params };
  return { route, ...inputs[name], params };
}
