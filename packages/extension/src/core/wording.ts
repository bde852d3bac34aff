import i18next from "i18next";

const en = {
  back: "Back",
  loading: "Loading…",
  retry: "Try again",
  openInBrowser: "Open in browser",
  version: "v{{number}}",
  status: {
    active: "Active",
    changes_requested: "Changes requested",
    approved: "Approved",
    archived: "Archived",
    undecided: "Not decided",
  },
  signIn: {
    title: "Sign in to Cropmark",
    description: "Send your work for review and read the feedback here.",
    address: "Server address",
    email: "E-mail",
    requestCode: "E-mail me a code",
    codeSent: "Enter the code we sent to {{email}}.",
    code: "Code",
    submit: "Sign in",
    signOut: "Sign out",
  },
  document: {
    title: "Your work",
    none: "Open a document to send it.",
    noSelection: "Select one frame to send it.",
    linkedTo: "v{{number}} in {{projectName}}",
    unlinked: "Not sent yet. Start a project, or choose one below.",
  },
  send: {
    newProject: "Send as new project",
    newFile: "Send “{{name}}” as new file",
    nextVersion: "Send “{{name}}” as v{{number}}",
    projectName: "Project name",
    inWorkspace: "In {{name}}",
    createProject: "Create project and send",
    sending: "Sending…",
    sent: "Sent as v{{number}}.",
    alreadySent:
      "Your last try did arrive, as v{{number}}. If you’ve changed the design since, send it again.",
  },
  projects: {
    title: "Projects",
    workspace: "Workspace",
    search: "Search by name or order number",
    empty: "No projects yet — create your first one.",
    noMatches: "No project matches this search.",
    more: "Search to find older projects.",
    noWorkspace: "You’re not in a workspace yet. Create or join one in Cropmark first.",
  },
  project: {
    files: "Files",
    noFiles: "No files yet.",
    reviewers: "Reviewers",
    noReviewers: "Nobody has been invited yet.",
  },
  file: {
    withdrawn: "This file was withdrawn from review.",
    openMarks: "Open comments",
    noOpenMarks: "No open comments.",
    rendering: "Preparing the preview…",
    markHeading: "Comment {{label}} on v{{number}}, page {{page}} · {{authorName}}",
    replies_one: "Read {{count}} reply",
    replies_other: "Read {{count}} replies",
    showMark: "Show in browser",
    resolve: "Resolve",
    previewUnavailable: "Preview unavailable. {{cause}}",
  },
  inkscape: {
    codeSent: "We sent a code to {{email}}. Type it on the “Enter the code” tab and press Apply.",
    signedIn: "You’re signed in. Send a drawing with Extensions → Cropmark → Send drawing.",
    signedOut: "You’re signed out.",
    notSignedIn: "Sign in first, with Extensions → Cropmark → Sign in.",
    notSaved: "Save the drawing first, so that Cropmark can remember which file it belongs to.",
    notLinked: "This drawing hasn’t been sent from this computer yet. Choose a project for it.",
    alreadyInProject:
      "This drawing is already in “{{name}}”. Use the “Next version” tab to send it again.",
    choose: {
      workspace: "Enter the name of one of your workspaces.",
      project: "Enter the whole name or the order number of one project.",
      file: "Enter the name of one of this project’s files, or leave it blank to add a new one.",
    },
  },
  errors: {
    invalidAddress: "Enter your server’s address, such as proofs.example.com",
    noCodeRequested: "Ask for a code first.",
    unreachable:
      "Can’t reach your Cropmark server. Check its address and your connection, then try again.",
    timeout: "The server took too long to answer — try again",
    sessionExpired: "Your sign-in has expired. Sign in again.",
    exportFailed:
      "“{{name}}” couldn’t be exported. Finish any open dialog or edit, then try again.",
    tooLarge:
      "This export is {{size}} MB, and the limit is {{limit}} MB. Make it smaller and send it again.",
    unexpected: "Something went wrong: {{cause}}",
  },
} as const;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text nodes itself, and Inkscape shows plain text.
  interpolation: { escapeValue: false },
});

export const { t } = i18next;
