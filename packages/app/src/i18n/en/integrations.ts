export const integrations = {
  copy: "Copy: {{label}}",
  groups: {
    chat: {
      title: "Team chat",
      empty: "No channel connected",
      description: "Post progress, comments and approvals to Slack, Mattermost, Discord or Teams.",
      add: "Add a chat channel",
      submit: "Connect channel",
      revokeMessage: "Nothing more will be posted to this channel.",
    },
    store: {
      title: "Online stores",
      empty: "No store connected",
      description: "Turn each Shopify or WooCommerce order into a proof for its customer.",
      add: "Add a store",
      submit: "Connect store",
      revokeMessage:
        "New orders will stop arriving. Its projects stay. Remove the webhooks in the store too.",
    },
    automation: {
      title: "Automation",
      empty: "No automation yet",
      description: "Exchange data with n8n, Zapier, Make and the apps they reach.",
      add: "Add an automation",
      submit: "Create automation",
      revokeMessage: "It stops at once, and so do the file links that it has sent.",
    },
    api_key: {
      title: "API keys",
      empty: "No API key yet",
      description: "Let your own software create projects and read their status.",
      add: "Add an API key",
      submit: "Create key",
      revokeMessage: "Software that uses this key loses access at once, and its hooks stop.",
    },
  },
  providers: { out: "Outgoing automation", in: "Incoming automation", apiKey: "API key" },
  directions: { out: "Send events to another app", in: "Create projects from another app" },
  status: { working: "Working", failing: "Failing", off: "Switched off", unused: "Not used yet" },
  access: { read: "Read only", read_write: "Read and write" },
  reference: { title: "API reference", description: "Every route, with a form to try it." },
  topics: { progress: "Progress", comments: "Comments", approval: "Approval" },
  events: {
    project: {
      created: "A project is created",
      moved: "A project changes stage",
      archived: "A project is archived",
      changes_requested: "A project needs changes",
      approved: "A project is approved",
      approval_lost: "A project is no longer approved",
    },
    version: { created: "A file or version is uploaded", render_failed: "A preview fails" },
    file: { import_failed: "A file can’t be imported" },
    annotation: { created: "A comment is added to a design" },
    comment: { created: "A reply or message is posted" },
    decision: { created: "A reviewer decides" },
  },
  secrets: {
    url: "Webhook address",
    secret: "Signing secret",
    headerValue: "Header value",
    accessToken: "Access token",
  },
  setup: {
    editTitle: "Edit {{name}}",
    name: "Name",
    keepSecret: "Leave it blank to keep the saved one.",
    allEvents: "Send every project event",
    includeText: {
      label: "Quote what people write",
      description: "The channel counts as your team, so it sees team-only comments too.",
    },
    autoSend: {
      label: "Send the proof automatically",
      description:
        "The customer is e-mailed once all of the order’s artwork is ready. Otherwise your team sends it from the project.",
    },
  },
  chat: {
    webhookStep: "Create a webhook for the channel",
    eventsStep: "Choose what to post",
    namePlaceholder: "#proofs",
    instructions: {
      slack:
        "At api.slack.com/apps, create an app and turn on Incoming Webhooks. Add a webhook for the channel, then copy its address.",
      mattermost:
        "In Mattermost, open Integrations → Incoming Webhooks. Add one for the channel, then copy its address.",
      discord:
        "In the channel’s settings, open Integrations → Webhooks. Create one, then choose Copy Webhook URL.",
      teams:
        "In the channel’s menu, open Workflows and choose the template that posts webhook alerts to a channel. Save it, then copy the whole address.",
    },
  },
  store: {
    webhookStep: "Send orders to Cropmark",
    ordersStep: "Choose how orders are handled",
    writeBackStep: "Write the result back",
    namePlaceholder: "Main shop",
    orderPrefix: "Order number prefix",
    orderPrefixHint: "Keeps two stores’ orders apart. Each store after the first gets one anyway.",
    url: "Store address",
    accessTokenHint: "Only for an app made before 2026. It replaces the ID and secret.",
    apiVersion: "API version",
    shopify: {
      webhookInstructions:
        "In Shopify, open Settings → Notifications → Webhooks. Create JSON webhooks for Order creation, Order update and Order cancellation, all with this address.",
      secretHint: "Shopify shows it below the list of webhooks.",
      writeBackInstructions:
        "To tag each order with its proof’s status, install an app with the write_orders scope from Shopify’s Dev Dashboard.",
      urlPlaceholder: "https://your-shop.myshopify.com",
      clientId: "Client ID",
      clientSecret: "Client secret",
    },
    woocommerce: {
      webhookInstructions:
        "In WooCommerce, open Settings → Advanced → Webhooks. Add active webhooks for Order created, Order updated and Order deleted, all with this delivery address.",
      secretHint: "Copy it into each webhook’s Secret field now. It won’t be shown again.",
      writeBackInstructions:
        "To add a private note with the proof’s status to each order, create a Read/Write key under Settings → Advanced → REST API.",
      urlPlaceholder: "https://shop.example.com",
      clientId: "Consumer key",
      clientSecret: "Consumer secret",
    },
  },
  automation: {
    headerName: "Extra header",
    headerHint: "For a receiver that asks for one, such as x-make-apikey.",
    out: {
      addressStep: "Say where events go",
      addressInstructions:
        "Start a workflow with a webhook trigger in n8n, Zapier or Make, then copy its address.",
      namePlaceholder: "Print queue",
      eventsStep: "Choose the events",
      templateStep: "Shape the data",
    },
    in: {
      nameStep: "Name it",
      nameInstructions:
        "You get a secret address. JSON posted to it creates or updates a project, adds files and invites reviewers.",
      namePlaceholder: "Brief form",
      templateStep: "Map the data",
      templateInstructions:
        "Send orderNumber, name, description, dueDate, files and reviewers, or build them from any JSON with a template.",
    },
  },
  template: {
    label: "Template",
    hint: "Liquid that produces JSON. Leave it blank to pass the data on as it is.",
    sample: "Sample data",
    sampleHint: "Paste what the other app sends. The preview and the test use it.",
    useReady: "Use a ready template",
    replaceTitle: "Replace your template?",
    replace: "Replace",
    preview: { out: "Preview of what is sent", in: "Preview of the project" },
    ready: {
      spreadsheetRow: "Spreadsheet row",
      printJob: "Approved files for print",
      shortMessage: "Short message",
      formSubmission: "Form submission",
      orderWithItems: "Order with items",
    },
  },
  apiKey: {
    namePlaceholder: "Order system",
    access: "Access",
    read: "Sees projects, files, feedback and decisions.",
    read_write: "Also creates projects, uploads, comments and invites.",
    limits: "No key can approve, or manage members and integrations.",
    test: "Test key",
    works: "The key works",
  },
  newSecret: {
    apiKey: {
      label: "Your API key",
      description: "Copy it now, because it won’t be shown again. Send it as a Bearer token.",
    },
    out: {
      label: "Your signing secret",
      description:
        "Copy it now, because it won’t be shown again. The receiver uses it to check that an event came from Cropmark.",
    },
    in: {
      label: "Your secret address",
      description:
        "Copy it now, because it won’t be shown again. Anyone who has it can create projects here.",
    },
  },
  detail: {
    status: "Status",
    lastUsed: "Last used",
    proofs: "Proofs",
    sentAutomatically: "Sent automatically",
    sentByStaff: "Sent by your team",
    failing: "The last delivery failed",
    off: "Switched off, because the receiver is gone. Edit its address or run a test.",
    test: "Run test",
  },
  deliveries: {
    title: "Recent deliveries",
    filter: "Deliveries to show",
    filters: { all: "All", failed: "Failed" },
    empty: {
      all: "Nothing yet. Run a test to check the connection.",
      failed: "No delivery has failed in the last 30 days.",
    },
    states: { queued: "Waiting", failed: "Failed", out: "Delivered", in: "Received" },
    unprocessed: "Incoming data",
    nextAttempt: "Next try: {{time}}",
    retry: "Retry now",
    showOlder: "Show older",
  },
  revoke: { label: "Revoke", title: "Revoke {{name}}?", done: "{{name}} was revoked" },
} as const;
