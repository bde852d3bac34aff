export const board = {
  title: "Board",
  newProject: "New project",
  search: "Search by name or order number",
  searchPlaceholder: "Name or order number",
  shortcuts: { search: "Search projects" },
  filters: {
    title: "Filter",
    overdue: "Overdue",
    waitingForMe: "Waiting for me",
    waitingForMeHint: "You’re a reviewer and haven’t decided",
    remove: "Remove filter: {{name}}",
    clear: "Clear search and filters",
  },
  empty: {
    title: "No projects yet — create your first one.",
    message: "Upload a design, share it, and collect feedback and approval in one place.",
    action: "Create a project",
  },
  noMatches: {
    title: "No projects match",
    message: "Try another part of the name or order number, or fewer filters.",
    searchArchive: "Search archived projects",
  },
  column: {
    final: "Final",
    count: "{{count, number}}",
    countOrMore: "{{count, number}}+",
  },
  card: {
    menu: "Move or archive {{name}}",
    restore: "Restore {{name}}",
    moveTo: "Move to {{stage}}",
    moveUp: "Move up",
    moveDown: "Move down",
  },
} as const;
