import type { Feature } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { subscribeToEvents } from "../writes/subscribers.ts";
import { getAnnotation, listAnnotations } from "./annotation-queries.ts";
import { createAnnotation, deleteAnnotation, updateAnnotation } from "./annotation-writes.ts";
import { getComment, listComments, listDiscussionThreads } from "./comment-queries.ts";
import { createComment, deleteComment, updateComment } from "./comment-writes.ts";
import { listMentionCandidates } from "./mentions.ts";
import { getUnreadCounts } from "./unread-counts.ts";
import { markHistoryUnread, markMessagesRead } from "./unread-messages.ts";

export const feedbackFeature: Feature = {
  routes: [
    handleWrite("createAnnotation", createAnnotation),
    handleRead("listAnnotations", listAnnotations),
    handleRead("getAnnotation", getAnnotation),
    handleWrite("updateAnnotation", updateAnnotation),
    handleWrite("deleteAnnotation", deleteAnnotation),
    handleWrite("createComment", createComment, { appendOnly: true }),
    handleRead("listComments", listComments),
    handleRead("listDiscussionThreads", listDiscussionThreads),
    handleRead("getComment", getComment),
    handleWrite("updateComment", updateComment),
    handleWrite("deleteComment", deleteComment),
    handleRead("listMentionCandidates", listMentionCandidates),
    handleRead("getUnreadCounts", getUnreadCounts),
    handleWrite("markMessagesRead", markMessagesRead, { lockProject: false }),
  ],
  subscribers: [subscribeToEvents(["member.joined"], markHistoryUnread)],
};
