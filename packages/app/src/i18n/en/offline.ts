export const offline = {
  pending: "Pending",
  notSent: "Not sent",
  discard: "Discard",
  uploadNeedsConnection: "Uploads need a connection. Try again when you’re back online.",
  decisionNeedsConnection: "Decisions need a connection. Try again when you’re back online.",
  bar: {
    offline: "You’re offline. Comments are sent when you reconnect.",
    waiting_one: "No connection. {{count}} comment is waiting.",
    waiting_other: "No connection. {{count}} comments are waiting.",
    refused_one: "{{count}} comment couldn’t be sent.",
    refused_other: "{{count}} comments couldn’t be sent.",
    show: "Show",
  },
  unsent: "Unsent comments",
  signOut: {
    title_one: "{{count}} comment hasn’t been sent",
    title_other: "{{count}} comments haven’t been sent",
    message_one: "Signing out deletes it from this device. Stay signed in to send it.",
    message_other: "Signing out deletes them from this device. Stay signed in to send them.",
    confirm: "Discard and sign out",
    cancel: "Stay signed in",
  },
} as const;
