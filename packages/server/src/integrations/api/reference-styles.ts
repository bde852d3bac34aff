/** Restyles Swagger UI with the app's colours, which also gives its text a contrast of 4.5:1. */
export const REFERENCE_STYLES = `
  :root {
    --background: light-dark(#fff, #19191b);
    --surface: light-dark(#fafafa, #202022);
    --border: light-dark(#e4e4e7, #303034);
    --text: light-dark(#1a1a1e, #fafafa);
    --muted-text: light-dark(#62626b, #a9a9b1);
    --accent: light-dark(#a3218e, #b5309e);
    --accent-text: light-dark(#a3218e, #ee92dd);
    --danger: light-dark(#be2222, #ff8f87);
  }
  html:root { background: var(--background); color-scheme: light dark; }
  body { margin: 0; }
  #reference {
    :is(.swagger-ui, .scheme-container, .opblock-section-header) { background: var(--background); }
    :focus-visible { outline: 2px solid var(--accent-text); }
    * { font-family: system-ui, sans-serif; }
    :is(code, code *, pre, pre *, textarea) { font-family: ui-monospace, monospace; }
    .wrapper { max-width: 1040px; }
    .info { margin: 32px 0 0; }
    .info .title { color: var(--text); font-size: 26px; }
    :is(.info .title > span, .schemes-server-container) { display: none; }
    :is(.info a, .renderedMarkdown code) { color: var(--accent-text); }
    .renderedMarkdown code { padding: 1px 4px; font-weight: 400; }
    .scheme-container { margin: 0; padding: 8px 0 16px; box-shadow: none; }
    .auth-wrapper { justify-content: flex-start; }
    .btn { border-width: 1px; border-radius: 8px; box-shadow: none; }
    .btn:is(.authorize, .execute) { border: 0; background: var(--accent); color: #fff; }
    .btn.authorize svg { color: #fff; fill: #fff; }
    .btn.cancel { border-color: currentcolor; color: var(--danger); }
    .download-contents { background: #52525b; }
    .tab-item span::after { display: none; }
    .microlight { max-height: none; white-space: pre-wrap; overflow-wrap: anywhere; }
    :is(.parameter__in, .json-schema-2020-12-expand-deep-button) { color: var(--muted-text); }
    .opblock-tag { border: 0; color: var(--text); font-size: 18px; text-transform: capitalize; }
    :is(.expand-operation, .opblock-control-arrow) svg { color: var(--muted-text); }
    .opblock-section-header { flex-wrap: wrap; gap: 8px; }
    .modal-ux { width: calc(100% - 32px); min-width: 0; border-radius: 12px; }
    .modal-ux h3 { font-size: 16px; }
    textarea { border: 1px solid var(--border); }
    .opblock { margin-bottom: 6px; border-radius: 8px; background: var(--surface); box-shadow: none; }
    :is(.opblock, .opblock :is(div, th, td)) { border-color: var(--border); }
    .opblock-summary-method { border-radius: 6px; background: #92500a; color: #fff; font-size: 12px; }
    .opblock-get .opblock-summary-method { background: #1d5fc2; }
    .opblock-post .opblock-summary-method { background: #166f3d; }
    .opblock-delete .opblock-summary-method { background: #be2222; }
    .opblock-summary-path { font-size: 14px; }
  }`;
