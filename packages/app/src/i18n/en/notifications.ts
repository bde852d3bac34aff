export const notifications = {
  title: "Notifications",
  markAllRead: "Mark all as read",
  unread: "Unread",
  unconfirmed: "{{name}} (unconfirmed)",
  filters: { label: "Show", all: "All", unread: "Unread", mentions: "Mentions" },
  empty: {
    all: {
      title: "No notifications yet",
      message: "Mentions, replies, new versions and decisions on your projects appear here.",
    },
    unread: { title: "You’re all caught up", message: "Earlier notifications are under All." },
    mentions: {
      title: "No mentions yet",
      message: "When someone types @ and your name in a comment, it appears here.",
    },
  },
  headline: {
    mention: "{{name}} mentioned you",
    reply: "{{name}} replied",
    comment: "{{name}} commented",
    file: "{{name}} added a file",
    version: "{{name}} uploaded a new version",
    approved: "{{name}} approved a file",
    changes_requested: "{{name}} requested changes",
  },
  location: {
    discussion: "Discussion",
    version: "{{title}} v{{number}}",
    annotation: "Comment {{label}} on {{title}} v{{number}}",
  },
  mail: {
    title: "E-mail",
    description:
      "What you haven’t read after about five minutes goes to {{email}}, in one message.",
    following:
      "Your projects are those you created, uploaded to, commented on, review or were mentioned in. The list in the app always shows everything.",
  },
  topics: {
    mention: { label: "Mentions", description: "Someone types @ and your name" },
    reply: { label: "Replies", description: "In threads you’re part of" },
    comment: { label: "Other comments", description: "On your projects" },
    version: { label: "New versions", description: "A file is added or replaced" },
    decision: { label: "Decisions", description: "Approvals and requests for changes" },
    reminder: { label: "Reminders", description: "A proof is waiting for your decision" },
  },
  unsubscribe: {
    title: "E-mail preferences",
    description: "For {{email}}. Invitations, sign-in codes and receipts are always sent.",
    action: "Unsubscribe from all",
    done: "You’re unsubscribed. You can turn any of these back on.",
    choose: "Choose what you get",
    invalid: "This link doesn’t work. Open it again from the e-mail, and check that it’s complete.",
  },
  guestOptIn: { label: "E-mail me updates", description: "Replies and new versions, to {{email}}" },
} as const;
