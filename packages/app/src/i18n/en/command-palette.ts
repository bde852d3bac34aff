export const commandPalette = {
  title: "Search and commands",
  placeholder: "Search projects or type a command",
  results: "Results",
  noResults: "Nothing matches. Try another part of the name or order number.",
  groups: { commands: "Commands", projects: "Projects" },
  commands: {
    board: "Go to board",
    notifications: "Go to notifications",
    settings: "Go to settings",
    switchWorkspace: "Switch to {{name}}",
  },
} as const;
