export const discussion = {
  empty: {
    title: "No messages yet",
    message:
      "Talk this project through with your team, and type @ to bring someone in. Guests never see the discussion.",
  },
  audience: "This discussion is for your team. Guests can’t open it.",
  composer: { label: "Message", placeholder: "Message your team…" },
  archived: "Restore this project to add to its discussion.",
  reply: "Reply",
  replies_one: "{{count}} reply",
  replies_other: "{{count}} replies",
  unreadReplies: "{{count}} unread",
  thread: "Thread",
  closeThread: "Close thread",
} as const;
