import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";

function buildMessage({ key, caller, body }) {
  const isGuest = caller.kind === "guest";
  return {
    ...body,
    id: key,
    authorId: isGuest ? null : caller.id,
    guestId: isGuest ? caller.id : null,
    authorName: caller.name,
    authorKind: isGuest ? "unconfirmed_guest" : "member",
    authorAvatarUrl: null,
    mentions: [],
    mentionNames: [],
    editedAt: null,
    deletedAt: null,
    replyCount: 0,
    isOwn: true,
    isUnread: false,
    unreadReplyCount: 0,
  };
}

function markOwnMessages(messages, caller) {
  return messages.map((message) => ({
    ...message,
    isOwn: (message.authorId ?? message.guestId) === caller.id,
  }));
}

export const feedbackHandlers = {
  createAnnotation({ annotations, versions, recordEvent }, request) {
    const {
      key,
      caller,
      params,
      body: { teamOnly },
    } = request;
    const { id: versionId, projectId } = versions.get(params.id);
    const number = annotations.list({ versionId, teamOnly }).length + 1;
    const label = formatAnnotationLabel({ number, teamOnly });
    recordEvent({
      type: "annotation.created",
      projectId,
      caller,
      payload: { versionId, annotationId: key },
    });
    return annotations.insert({
      ...buildMessage(request),
      projectId,
      versionId,
      number,
      label,
      resolved: false,
      resolvedByName: null,
    });
  },
  listAnnotations: ({ annotations }, { caller, params }) =>
    markOwnMessages(annotations.list({ versionId: params.id }), caller),
  getAnnotation: ({ annotations }, { caller, params }) =>
    markOwnMessages([annotations.get(params.id)], caller)[0],
  updateAnnotation: ({ annotations }, { params, body }) =>
    Object.assign(annotations.get(params.id), body),

  createComment({ comments, annotations, recordEvent }, request) {
    const {
      key,
      caller,
      params: { id: projectId },
      body: { annotationId = null, parentId = null },
    } = request;
    const threadId = annotationId ?? (parentId ? comments.get(parentId).threadId : key);
    if (threadId !== key)
      (annotations.find({ id: threadId }) ?? comments.get(threadId)).replyCount++;
    recordEvent({
      type: "comment.created",
      projectId,
      caller,
      payload: { annotationId, commentId: key },
    });
    return comments.insert({
      ...buildMessage(request),
      projectId,
      annotationId,
      parentId,
      threadId,
    });
  },
  listComments: ({ comments }, { caller, params, query: { threadId } }) =>
    markOwnMessages(comments.list({ projectId: params.id, threadId }), caller),
  listDiscussionThreads: ({ comments }, { caller, params }) =>
    markOwnMessages(
      comments.list({ projectId: params.id, annotationId: null, parentId: null }).toReversed(),
      caller,
    ),

  // The fake tracks neither mentions nor unread messages.
  markVersionRead: () => undefined,
  getUnreadCounts: () => ({ discussionCount: 0, versions: [] }),

  listNotifications: ({ notifications }) => notifications.list(),
  countUnreadNotifications: ({ notifications }) => ({
    count: notifications.list({ read: false }).length,
  }),
  markNotificationsRead({ notifications }, { body: { ids } }) {
    for (const notification of ids?.map(notifications.get) ?? notifications.list())
      notification.read = true;
  },
};
