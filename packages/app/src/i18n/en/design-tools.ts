const ADOBE_INSTALL_STEPS = [
  "Download the plugin and double-click it.",
  "Creative Cloud warns that it isn’t from the Marketplace. Confirm the installation.",
  "Open Cropmark from the Plugins menu.",
] as const;

export const designTools = {
  title: "Install the extension",
  description: "Send your work and read its feedback without leaving your design tool.",
  tool: "Design tool",
  download: "Download for {{name}}",
  signIn: "Sign in there",
  signInDescription: "The extension asks for this address, and then e-mails you a code.",
  serverAddress: "Server address",
  figma: {
    name: "Figma",
    requirements: "Needs the Figma desktop app, and a server address that starts with https.",
    steps: [
      "Download the plugin, and unzip it into a folder that you’ll keep.",
      "In Figma, choose Plugins → Development → Import plugin from manifest, and pick manifest.json.",
      "Select a frame, and run Plugins → Development → Cropmark.",
    ],
  },
  photoshop: {
    name: "Photoshop",
    requirements:
      "Needs Photoshop 24.1 or later. On a Mac, the server address must start with https.",
    steps: ADOBE_INSTALL_STEPS,
  },
  indesign: {
    name: "InDesign",
    requirements: "Needs InDesign 18.5 or later.",
    steps: ADOBE_INSTALL_STEPS,
  },
  inkscape: {
    name: "Inkscape",
    requirements:
      "Needs Inkscape 1.2 or later, with Node.js 20.19 or later on its PATH. It doesn’t run on Windows.",
    steps: [
      "In Inkscape, choose Edit → Preferences → System, and open the User extensions folder.",
      "Download the extension, unzip it into that folder, and restart Inkscape.",
      "Choose Extensions → Cropmark → Sign in.",
    ],
  },
} as const;
