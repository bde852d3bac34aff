/* UXP has no grid, gap, transitions or font shorthand. The colours are those of LOOK.md. */
:root {
  --background: #ffffff;
  --surface: #fafafa;
  --hover: #f4f4f5;
  --border: #e4e4e7;
  --border-input: #909099;
  --canvas: #d9d9d9;
  --text: #1a1a1e;
  --muted: #62626b;
  --accent: #a3218e;
  --accent-text: #a3218e;
  --active: #1d5fc2;
  --changes-requested: #92500a;
  --approved: #166f3d;
  --danger: #be2222;
}

@media (prefers-color-scheme: dark), (prefers-color-scheme: darkest) {
  :root {
    --background: #19191b;
    --surface: #202022;
    --hover: #29292c;
    --border: #303034;
    --border-input: #707079;
    --canvas: #2b2b2b;
    --text: #fafafa;
    --muted: #a9a9b1;
    --accent: #b5309e;
    --accent-text: #ee92dd;
    --active: #86b4ff;
    --changes-requested: #f2b45a;
    --approved: #63d197;
    --danger: #ff8f87;
  }
}

title {
  display: none;
}

body {
  margin: 0;
}

.panel {
  display: flex;
  flex-direction: column;
  height: 100vh;
  background-color: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 13px;
}

.content {
  flex: 1;
  overflow-x: hidden;
  overflow-y: auto;
  padding: 16px;
}
.outcome {
  padding: 0 16px;
}
.footer {
  padding: 6px 16px;
  border-top: 1px solid var(--border);
}
.line {
  display: flex;
  align-items: center;
}
.grow {
  flex: 1;
  min-width: 0;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.toolbar {
  justify-content: space-between;
  margin: -4px 0 8px;
}
.actions {
  justify-content: space-between;
}
.title {
  overflow: hidden;
  text-overflow: ellipsis;
  font-size: 16px;
  font-weight: 600;
}
.section-title {
  margin: 24px 0 8px;
  font-weight: 600;
}
.muted,
.hint {
  color: var(--muted);
  font-size: 12px;
}
.hint {
  margin: 6px 0;
}
.row .muted {
  margin-top: 2px;
}
.comment {
  margin: 6px 0 4px;
  white-space: pre-wrap;
}

.card {
  margin: 8px 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 8px;
  background-color: var(--surface);
}
.row {
  padding: 10px 12px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row[role="button"]:hover,
.secondary:hover {
  background-color: var(--hover);
}

.field {
  display: block;
  margin: 12px 0;
}
.label {
  display: block;
  margin-bottom: 6px;
  font-size: 12px;
}

input,
select {
  box-sizing: border-box;
  width: 100%;
  height: 32px;
  margin: 0;
  padding: 0 8px;
  border: 1px solid var(--border-input);
  border-radius: 8px;
  background-color: var(--background);
  color: var(--text);
  font-size: 13px;
}

[role="button"] {
  cursor: pointer;
}
.button {
  margin: 8px 0;
  padding: 8px 12px;
  border: 1px solid var(--border-input);
  border-radius: 8px;
  font-weight: 500;
  text-align: center;
}
.primary {
  border-color: var(--accent);
  background-color: var(--accent);
  color: #ffffff;
}
.link {
  flex-shrink: 0;
  padding: 5px 0;
  color: var(--accent-text);
  font-size: 12px;
  font-weight: 500;
}
.primary:hover,
.link:hover {
  opacity: 0.9;
}
.disabled,
.disabled:hover {
  opacity: 0.5;
}

.chip,
.notice {
  border: 1px solid rgba(128, 128, 136, 0.4);
  background-color: rgba(128, 128, 136, 0.1);
  color: var(--muted);
  font-size: 12px;
}
.chip {
  flex-shrink: 0;
  margin-left: 8px;
  padding: 2px 8px;
  border-radius: 10px;
  white-space: nowrap;
}
.notice {
  margin: 8px 0;
  padding: 8px 12px;
  border-radius: 8px;
}
.active {
  border-color: rgba(64, 128, 224, 0.4);
  background-color: rgba(64, 128, 224, 0.1);
  color: var(--active);
}
.changes_requested {
  border-color: rgba(200, 128, 32, 0.4);
  background-color: rgba(200, 128, 32, 0.1);
  color: var(--changes-requested);
}
.approved {
  border-color: rgba(48, 160, 96, 0.4);
  background-color: rgba(48, 160, 96, 0.1);
  color: var(--approved);
}
.danger {
  border-color: rgba(224, 72, 72, 0.4);
  background-color: rgba(224, 72, 72, 0.1);
  color: var(--danger);
}

.thumbnail {
  justify-content: center;
  height: 144px;
  margin: 12px 0 8px;
  border-radius: 8px;
  background-color: var(--canvas);
}
.thumbnail img {
  max-width: 90%;
  max-height: 120px;
}
