export const canvas = {
  zoom: {
    title: "Zoom",
    level: "Zoom, {{percent}}%",
    percent: "{{percent}}%",
    fit: "Fit to screen",
    actualSize: "Zoom to 100%",
    in: "Zoom in",
    out: "Zoom out",
  },
  pan: { left: "Look left", right: "Look right", up: "Look up", down: "Look down" },
  backdrop: { title: "Backdrop", light: "White", grey: "Grey", dark: "Black" },
  pageLabel: "Page {{page}} of version {{version}}",
  pending: { title: "Preparing the preview", message: "It opens here as soon as it is ready." },
  unavailable: "Preview unavailable",
  unavailableForGuest: "{{cause}} You can download it, or ask the sender for a new copy.",
  download: "Download original",
  loadFailed: {
    title: "This page didn’t load",
    message: "Check your connection, then try again.",
  },
} as const;
