export const guest = {
  sender: "{{senderName}} at {{workspaceName}}",
  openInApp: "Open in app",
  entry: {
    introduction: {
      comment: "{{sender}} would like your feedback on this proof.",
      view: "{{sender}} shared this proof with you.",
    },
    name: "Your name",
    emailHint: "Only the team sees it. You don’t need an account.",
    mailOptIn: "Send replies and new versions to my inbox",
    submit: "Open proof",
    preview: "First page of the proof",
    isMember: "You’re signed in as a member of this workspace.",
    openAsMember: "Open with your account",
  },
  inactive: {
    title: "This link is no longer active",
    askSender: "Ask {{sender}} for a new one.",
    askUnknown: "Check that you have the whole link, or ask the person who sent it for a new one.",
  },
  fileWithdrawn: "That file is no longer part of this review",
  rename: { title: "Change your name", hint: "It appears beside your comments and decisions." },
  leave: {
    label: "Not {{name}}?",
    title: "Continue as someone else?",
    message: "{{name}}’s comments stay, but can no longer be edited from this device.",
    confirm: "Continue as someone else",
  },
  confirmAddress: {
    title: "Confirm your address",
    description: "So that the record shows it was you, enter the code that we sent to {{email}}.",
    submit: { approved: "Confirm and approve", changes_requested: "Confirm and request changes" },
  },
} as const;
