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
  server: {
    title: "Connect to your server",
    address: "Server address",
    hint: "Your team runs its own Cropmark. Enter its address, or paste any link from it.",
    connect: "Connect",
    change: "Server: {{host}}. Change",
    invalid: "Enter an address such as proofs.example.com",
    unreachable: "No Cropmark server answered there. Check the address and your connection.",
    unreachableHttp:
      "No Cropmark server answered there. Phones block most http:// addresses, so try https://.",
    otherAddress:
      "This server’s address is {{publicUrl}}. Connect to that, or ask your admin to correct its PUBLIC_URL setting.",
    signOutWarning:
      "Connecting to another server signs you out of {{server}}. Continue only if you trust the address.",
  },
  push: {
    channel: "Mentions, versions and decisions",
    offer: "Hear about mentions, new versions and decisions while the app is closed.",
    turnOn: "Turn on",
  },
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
