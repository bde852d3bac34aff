export const shell = {
  navigation: "Main",
  board: "Board",
  notifications: "Notifications",
  unreadLabel: "{{label}}, {{count}} unread",
  settings: "Settings",
  switchWorkspace: "Switch workspace",
  allWorkspaces: "All workspaces",
  account: "Account",
  profile: "Profile",
  signOut: "Sign out",
  shortcuts: { title: "Keyboard shortcuts", general: "General", show: "Show keyboard shortcuts" },
  notFound: {
    title: "There’s nothing at this address",
    message: "Check that the link is complete, or ask the person who sent it for a new one.",
    action: "Go to Cropmark",
  },
  crash: {
    title: "Something went wrong",
    message: "This screen couldn’t be shown. Everything you have sent is safe.",
  },
} as const;
