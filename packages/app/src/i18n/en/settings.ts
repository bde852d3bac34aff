export const settings = {
  title: "Settings",
  groups: { account: "Your account", workspace: "{{name}}" },
  sections: {
    profile: "Profile",
    notifications: "Notifications",
    "design-tools": "Design tools",
    workspace: "Workspace",
    stages: "Stages",
    members: "Members",
    integrations: "Integrations",
  },
} as const;
