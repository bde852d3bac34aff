// Written from docs/access.md. It imports nothing, so it cannot agree with the policy by accident.

const ADMINS = ["owner", "admin"];
const MEMBERS = [...ADMINS, "member"];
const KEYS = ["writeKey", "readKey"];
const COMMENTING_GUESTS = ["invitedGuest", "confirmedGuest", "unconfirmedGuest"];
const GUESTS = [...COMMENTING_GUESTS, "viewingGuest", "downloadingGuest"];
const OUTSIDE_USERS = ["invitee", "removedMember", "otherOwner"];

const TEAM = [...MEMBERS, ...KEYS];
const TEAM_WRITERS = [...MEMBERS, "writeKey"];
const TEAM_AND_GUESTS = [...TEAM, ...GUESTS];
const AUTHENTICATED = [
  ...TEAM_AND_GUESTS,
  ...OUTSIDE_USERS,
  "otherProjectGuest",
  "otherWorkspaceKey",
];

const REFUSALS_WITHOUT_CREDENTIAL = {
  nobody: "unauthenticated",
  deletedAccount: "unauthenticated",
  revokedKey: "unauthenticated",
  revokedGuest: "link_inactive",
  expiredGuest: "link_inactive",
  removedReviewer: "link_inactive",
};
const EVERYONE = [...AUTHENTICATED, ...Object.keys(REFUSALS_WITHOUT_CREDENTIAL)];

/**
 * `allowed` callers get `outcome`, which is a success unless the request holds a wrong secret. The
 * other callers in `visibleTo` get 403, and the rest 404.
 */
const RULES = [
  {
    allowed: EVERYONE,
    routes: `getHealth getOpenApiDocument getSignInOptions requestSignInCode refreshSession logOut
      getAvatar getMemberInvitation getReviewLink getLinkPreview enterAsGuest clearBrowserCache
      getMailPreferencesByToken setMailPreferencesByToken receiveStoreOrder receiveImport`,
  },
  { allowed: EVERYONE, outcome: "wrong_code", routes: "verifySignInCode" },
  { allowed: EVERYONE, outcome: "wrong_credentials", routes: "logIn" },

  // A caller's own data.
  {
    visibleTo: AUTHENTICATED,
    allowed: [...MEMBERS, ...OUTSIDE_USERS],
    routes: `getProfile updateProfile requestPhoneCode removePhone uploadAvatar removeAvatar
      createWorkspace listWorkspaces listOwnInvitations listNotifications countUnreadNotifications
      markNotificationsRead getMailPreferences setMailPreferences getPushSupport registerPushDevice`,
  },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...MEMBERS, ...OUTSIDE_USERS],
    outcome: "wrong_code",
    routes: "confirmPhone",
  },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...MEMBERS, ...OUTSIDE_USERS],
    outcome: "wrong_credentials",
    routes: "changePassword",
  },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...MEMBERS, ...OUTSIDE_USERS],
    exceptions: { owner: "conflict", otherOwner: "conflict" },
    routes: "deleteAccount",
  },
  { visibleTo: AUTHENTICATED, allowed: ["invitee"], routes: "acceptMemberInvitation" },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...GUESTS, "otherProjectGuest"],
    routes: "renameGuest requestGuestCode getGuestMailOptIn setGuestMailOptIn",
  },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...GUESTS, "otherProjectGuest"],
    outcome: "wrong_code",
    routes: "confirmGuest",
  },
  {
    visibleTo: AUTHENTICATED,
    allowed: [...KEYS, "otherWorkspaceKey"],
    routes: "getOwnApiKey subscribeHook listHooks listHookSamples",
  },

  // Records that guests do not know of.
  {
    visibleTo: TEAM,
    allowed: TEAM,
    routes: `getWorkspace listStages listMembers listProjects getBoard listCards getReport
      downloadReport getReportPage getProjectByOrderNumber listWorkspaceEvents`,
  },
  {
    visibleTo: TEAM,
    allowed: TEAM_WRITERS,
    routes:
      "createProject revokeShareLink updateReviewer remindReviewer resendInvitation removeReviewer",
  },
  {
    visibleTo: TEAM,
    allowed: MEMBERS,
    exceptions: { owner: "conflict" },
    routes: "leaveWorkspace",
  },
  {
    visibleTo: TEAM,
    allowed: ADMINS,
    routes: `updateWorkspace createStage updateStage deleteStage changeMemberRole removeMember
      inviteMember listMemberInvitations revokeMemberInvitation createIntegration listIntegrations
      updateIntegration revokeIntegration testIntegration listDeliveries retryDelivery previewTemplate`,
  },
  { visibleTo: TEAM, allowed: ["owner"], routes: "transferOwnership" },
  { visibleTo: MEMBERS, allowed: ["writeKey"], routes: "unsubscribeHook" },

  // A project and its proofs.
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: TEAM_AND_GUESTS,
    routes: `getProject listAssets listVersions getVersion listPages getPage getPreview getThumbnail
      getTile getComparison listAnnotations getAnnotation listComments getComment listDecisions
      markMessagesRead markVersionRead`,
  },
  { visibleTo: TEAM_AND_GUESTS, allowed: [...TEAM, "downloadingGuest"], routes: "downloadVersion" },
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: [...TEAM_WRITERS, ...COMMENTING_GUESTS],
    routes: "createAnnotation createComment listMentionCandidates",
  },
  // This guest is the author.
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: ["unconfirmedGuest"],
    routes: "updateAnnotation deleteAnnotation updateComment deleteComment",
  },
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: [...MEMBERS, ...COMMENTING_GUESTS],
    routes: "createDecision createDecisionBatch getDecisionSummary",
  },
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: TEAM,
    routes: "listDiscussionThreads listActivity listReviewers listReports getUrlUpload",
  },
  {
    visibleTo: TEAM_AND_GUESTS,
    allowed: TEAM_WRITERS,
    routes: `updateProject archiveProject restoreProject uploadVersion createUrlUpload renameAsset
      withdrawAsset createShareLink listShareLinks inviteReviewers sendHeldInvitations createReport`,
  },
  { visibleTo: TEAM_AND_GUESTS, allowed: MEMBERS, routes: "getUnreadCounts" },
];

function getExpectedOutcome({ allowed, visibleTo, outcome = "success", exceptions }, caller) {
  if (allowed.includes(caller)) return exceptions?.[caller] ?? outcome;
  return (
    REFUSALS_WITHOUT_CREDENTIAL[caller] ?? (visibleTo.includes(caller) ? "forbidden" : "not_found")
  );
}

/** Maps each route's name to every caller's outcome: "success", or an error code. */
export const EXPECTED_OUTCOMES = Object.fromEntries(
  RULES.flatMap((rule) => {
    const outcomes = EVERYONE.map((caller) => [caller, getExpectedOutcome(rule, caller)]);
    return rule.routes.split(/\s+/).map((name) => [name, Object.fromEntries(outcomes)]);
  }),
);

/** The outcome when an id names a record from elsewhere. A filter succeeds and matches nothing. */
export const EXPECTED_FOREIGN_ID_OUTCOMES = {
  "deleteStage query.targetStageId": "invalid",
  "changeMemberRole params.userId": "not_found",
  "removeMember params.userId": "not_found",
  "transferOwnership body.userId": "not_found",
  "revokeMemberInvitation params.invitationId": "not_found",
  "listProjects query.awaitedUserId": "success",
  "getBoard query.awaitedUserId": "success",
  "listCards query.awaitedUserId": "success",
  "updateProject body.stageId": "invalid",
  "updateProject body.afterProjectId": "success",
  "uploadVersion query.assetId": "not_found",
  "createAnnotation body.mentions": "invalid",
  "updateAnnotation body.mentions": "invalid",
  "createComment body.mentions": "invalid",
  "createComment body.annotationId": "invalid",
  "createComment body.parentId": "not_found",
  "updateComment body.mentions": "invalid",
  "listComments query.threadId": "success",
  "markMessagesRead body.messageIds": "success",
  "markNotificationsRead body.ids": "success",
  "getComparison query.olderVersionId": "not_found",
  "createDecision body.versionId": "not_found",
  "createDecisionBatch body.versionIds": "not_found",
  "retryDelivery params.deliveryId": "not_found",
  "listWorkspaceEvents query.cursor": "invalid",
  "createUrlUpload body.assetId": "not_found",
  "getUrlUpload params.uploadId": "not_found",
};

export const WRITES_TO_ARCHIVED_PROJECT = [
  "archiveProject",
  "restoreProject",
  "markMessagesRead",
  "markVersionRead",
  "createReport",
];
