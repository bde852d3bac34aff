export const feedback = {
  actions: "Comment actions",
  deleted: "This comment was deleted",
  edited: "Edited",
  editLabel: "Edit comment",
  new: "New",
  teamOnly: "Team only",
  resolve: "Resolve",
  reopen: "Reopen",
  resolvedBy: "Resolved by {{name}}",
  authorKind: {
    guest: "Guest",
    unconfirmed_guest: "Guest, unconfirmed",
    integration: "Integration",
  },
  reply: {
    label: "Reply",
    shared: "Reply…",
    teamOnly: "Reply to the team only…",
    discussion: "Reply in this thread…",
  },
  delete: {
    title: "Delete this comment?",
    message: "A note that it was deleted stays in its place.",
    keepsReplies: "Its replies stay, under a note that it was deleted.",
    confirm: "Delete comment",
  },
  mentions: {
    add: "Mention someone",
    suggestions: "People to mention",
    reviewer: "Reviewer",
    whichQuestion: "Who do you mean by {{name}}?",
    mailQuestion: "E-mail this message to {{name}}?",
    mailWarning:
      "Reviewers can’t see the discussion. Mentioning one e-mails them this message only.",
    mail: "Send and e-mail",
    skip: "Send without mention",
  },
} as const;
