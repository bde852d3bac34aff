function formatSample(sample: object): string {
  return JSON.stringify(sample, null, 2);
}

/** The fields that an incoming automation reads when it has no template. */
export const DEFAULT_IMPORT_SAMPLE = formatSample({
  orderNumber: "TEST-1",
  name: "Test project",
  description: "Created by an automation test.",
  dueDate: "2030-01-31",
  files: [],
  reviewers: [],
});

export const READY_TEMPLATES = [
  {
    name: "spreadsheetRow",
    direction: "out",
    template: `{
  "date": "{{ timestamp | date: '%Y-%m-%d %H:%M' }} UTC",
  "event": "{{ type }}",
  "order": "{{ data.project.orderNumber }}",
  "project": "{{ data.project.name }}",
  "status": "{{ data.project.status }}",
  "person": "{{ data.actor }}",
  "text": "{{ data.text }}",
  "link": "{{ data.url }}"
}`,
  },
  {
    name: "printJob",
    direction: "out",
    template: `{
  "event": "{{ type }}",
  "reference": "{{ data.project.orderNumber | default: data.project.name }}",
  "files": [
    {%- for file in data.approvedFiles %}
    {
      "name": "{{ file.fileName }}",
      "url": "{{ file.downloadUrl }}",
      "sha256": "{{ file.sha256 }}"
    }{% unless forloop.last %},{% endunless %}
    {%- endfor %}
  ]
}`,
  },
  {
    name: "shortMessage",
    direction: "out",
    template: `{
  "title": "{{ data.project.name }}",
  "message": "{{ data.summary }}",
  "url": "{{ data.url }}"
}`,
  },
  {
    name: "formSubmission",
    direction: "in",
    template: `{
  "orderNumber": "FORM-{{ submission_id }}",
  "name": "{{ answers.title }}",
  "description": "{{ answers.brief }}",
  "files": {{ answers.attachments | json }},
  "reviewers": "{{ answers.email }}"
}`,
    sample: formatSample({
      submission_id: 4182,
      answers: { title: "Autumn menu", brief: "Two sides, A4.", attachments: [], email: "" },
    }),
  },
  {
    name: "orderWithItems",
    direction: "in",
    template: `{
  "orderNumber": "{{ order.number }}",
  "name": "{{ order.items | map: 'title' | join: ', ' | truncate: 120 }}",
  "description": "{% for item in order.items %}{{ item.quantity }} × {{ item.title }}\\n{% endfor %}",
  "files": {{ order.items | map: "artwork_url" | json }},
  "reviewers": "{{ order.customer_email }}"
}`,
    sample: formatSample({
      order: {
        number: "TEST-2",
        customer_email: "",
        items: [
          { title: "Tote bag", quantity: 50, artwork_url: "" },
          { title: "Mug", quantity: 12, artwork_url: "" },
        ],
      },
    }),
  },
] as const;
