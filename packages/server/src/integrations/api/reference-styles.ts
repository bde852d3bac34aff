/** Restyles Swagger UI with the app's colours, which also gives its text a contrast of 4.5:1. */
export const REFERENCE_STYLES = `
  body { margin: 0; }
  #reference {
    * { font-family: system-ui, sans-serif; }
    :is(code, code *, pre, pre *, textarea) { font-family: ui-monospace, monospace; }
    .wrapper { max-width: 1040px; }
    .info { margin: 32px 0 0; }
    .info .title { color: #1a1a1e; font-size: 26px; }
    :is(.info .title > span, .schemes-server-container) { display: none; }
    :is(.info a, .renderedMarkdown code) { color: #a3218e; }
    .renderedMarkdown code { padding: 1px 4px; font-weight: 400; }
    .scheme-container { margin: 0; padding: 8px 0 16px; box-shadow: none; }
    .auth-wrapper { justify-content: flex-start; }
    .btn { border-width: 1px; border-radius: 8px; box-shadow: none; }
    .btn:is(.authorize, .execute) { border-color: #a3218e; background: #a3218e; color: #fff; }
    .btn.authorize svg { color: #fff; fill: #fff; }
    .btn.cancel { border-color: currentcolor; color: #be2222; }
    .json-schema-2020-12-expand-deep-button { color: #62626b; }
    .opblock-tag { border: 0; color: #1a1a1e; font-size: 18px; text-transform: capitalize; }
    .opblock { margin-bottom: 6px; border-radius: 8px; background: #fafafa; box-shadow: none; }
    :is(.opblock, .opblock-summary) { border-color: #e4e4e7; }
    .opblock-summary-method { border-radius: 6px; background: #92500a; font-size: 12px; }
    .opblock-get .opblock-summary-method { background: #1d5fc2; }
    .opblock-post .opblock-summary-method { background: #166f3d; }
    .opblock-delete .opblock-summary-method { background: #be2222; }
    .opblock-summary-path { font-size: 14px; }
  }`;
