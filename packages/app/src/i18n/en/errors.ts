export const errors = {
  noConnection: "No connection — try again",
  timeout: "The server took too long to answer — try again",
  unexpected: "Something went wrong — try again",
  loadFailed: "Couldn’t load this",
  offline: {
    title: "You’re offline",
    message: "This will load as soon as you’re connected again.",
  },
  forbidden: {
    title: "You don’t have permission to see this",
    message: "Ask an admin of the workspace for access.",
  },
  notFound: {
    title: "Nothing here",
    message: "It may have been removed, or it belongs to a workspace you’re not in.",
  },
} as const;
