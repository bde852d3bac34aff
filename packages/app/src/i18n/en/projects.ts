export const projects = {
  title: "Project",
  fields: {
    name: "Name",
    orderNumber: "Order number",
    dueDate: "Due date",
    description: "Description",
    descriptionHint: "Only your team sees this.",
  },
  create: {
    title: "New project",
    submit: "Create project",
    filesRequired: "Add at least one file",
    filesInvalid: "Remove the files that can’t be uploaded",
  },
  tabs: {
    label: "Project sections",
    files: "Files",
    discussion: "Discussion",
    activity: "Activity",
  },
  actions: {
    menu: "Project actions",
    invite: "Invite",
    report: "Generate report",
    edit: "Edit details",
  },
  nextStep: {
    awaited: "It’s your turn to decide.",
    openProof: "Open proof",
    complete: "Everyone has signed off.",
    openReport: "Open report",
  },
  details: { title: "Details", created: "Created" },
  due: { later: "Due {{date}}", today: "Due today", overdue: "Overdue · {{date}}" },
  approvals: {
    short: "{{approved}}/{{required}}",
    long: "{{approved}} of {{required}} approved",
  },
  unread: "{{count}} unread",
  notApproved: "Not approved",
  move: {
    title: "Move stage",
    trigger: "Move stage: {{stage}}",
    done: "Moved to {{stage}}",
    failed: "The card wasn’t moved. {{reason}}",
    reopen: {
      title: "Reopen “{{name}}”?",
      message:
        "Moving it out of {{stage}} makes it active again. The decisions so far stay in the history but no longer count, so reviewers will need to decide again.",
      confirm: "Reopen and move",
    },
  },
  archive: {
    action: "Archive",
    title: "Archive “{{name}}”?",
    message:
      "It leaves the board and becomes read-only, and its links stop working. You can restore it at any time.",
    confirm: "Archive project",
    done: "Project archived",
    banner: "This project is archived. It’s read-only, and its links don’t work.",
    restore: "Restore",
    restored: "Project restored",
  },
} as const;
