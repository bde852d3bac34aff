import escapeHtml from "escape-html";
import { Router } from "express";
import type { InboxMessage } from "./inbox.ts";

export const INBOX_PATH = "/dev/inbox";

const MAX_LISTED_MESSAGES = 200;

const STYLES = `
  :root { color-scheme: light dark; font: 14px/1.45 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#f7f7f8, #141415); color: light-dark(#1a1a1e, #fafafa); }
  main { max-width: 720px; margin: 0 auto; padding: 32px 16px; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 22px; font-weight: 600; }
  p, small { color: light-dark(#62626b, #a9a9b1); font-size: inherit; }
  a { color: light-dark(#a3218e, #ee92dd); }
  ul, iframe, pre { border: 1px solid light-dark(#e4e4e7, #303034); border-radius: 8px; }
  ul { padding: 0; overflow: hidden; list-style: none; background: light-dark(#fff, #202022); }
  li + li { border-top: 1px solid light-dark(#e4e4e7, #303034); }
  li a { display: grid; gap: 2px; padding: 12px 16px; color: inherit; text-decoration: none; }
  li a:hover { background: light-dark(#f4f4f5, #29292c); }
  iframe { box-sizing: border-box; width: 100%; height: 640px; }
  pre { padding: 16px; white-space: pre-wrap; }`;

function renderPage(body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development inbox</title><style>${STYLES}</style><main>${body}</main></html>`;
}

function renderEnvelope({ to, receivedAt }: InboxMessage): string {
  const time = new Date(receivedAt).toLocaleString("en-GB", {
    dateStyle: "medium",
    timeStyle: "long",
  });
  return `To ${escapeHtml(to)} · ${time}`;
}

function renderList(messages: InboxMessage[]): string {
  const items = messages.map(
    (message, index) => `<li><a href="${INBOX_PATH}/${index}">
      <b>${escapeHtml(message.subject)}</b><small>${renderEnvelope(message)}</small></a></li>`,
  );
  return renderPage(`<h1>Development inbox</h1>
    <p>Every e-mail and SMS lands here, and so does what the sample integrations post. Nothing leaves this machine. <a href="">Refresh</a></p>
    <ul>${items.slice(-MAX_LISTED_MESSAGES).toReversed().join("")}</ul>`);
}

function renderMessage(message: InboxMessage): string {
  const htmlPart = message.html
    ? `<iframe title="HTML part" srcdoc="${escapeHtml(`${message.html}<base target="_top">`)}"></iframe>`
    : "";
  return renderPage(`<p><a href="${INBOX_PATH}">Back to the inbox</a></p>
    <h1>${escapeHtml(message.subject)}</h1><p>${renderEnvelope(message)}</p>
    ${htmlPart}<pre>${escapeHtml(message.text)}</pre>`);
}

export function createInboxRouter(messages: InboxMessage[]): Router {
  return Router()
    .get(INBOX_PATH, (_request, response) => void response.send(renderList(messages)))
    .get(`${INBOX_PATH}/:index`, (request, response) => {
      const message = messages[Number(request.params.index)];
      if (message) response.send(renderMessage(message));
      else response.redirect(INBOX_PATH);
    });
}
