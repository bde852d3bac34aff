#!/usr/bin/env node
// Inkscape shows stderr in a dialog, and would replace the drawing with anything on stdout.
import {
  type Connection,
  createConnection,
  loadAccount,
  requestCode,
  signOut,
  verifyCode,
} from "../core/account.ts";
import { getErrorMessage, UserError } from "../core/errors.ts";
import { sendDocument } from "../core/send-document.ts";
import { t } from "../core/wording.ts";
import { type DialogValues, parseDialogValues } from "./dialog-values.ts";
import { getDrawing } from "./drawing.ts";
import { runtime } from "./runtime.ts";
import { describeProject } from "./status-text.ts";
import { findProjectId, requireFileLink, resolveSendTarget } from "./targets.ts";

async function requireConnection(): Promise<Connection> {
  const account = await loadAccount(runtime);
  if (!account.session) throw new UserError(t("inkscape.notSignedIn"));
  return createConnection(runtime, account);
}

async function sendDrawing(values: DialogValues): Promise<string> {
  const connection = await requireConnection();
  const document = getDrawing(values.svgPath);
  const target = await resolveSendTarget(connection, values);
  return (await sendDocument(connection, { document, target })).message;
}

async function getStatusText({ project, svgPath }: DialogValues): Promise<string> {
  const connection = await requireConnection();
  const projectId = project
    ? await findProjectId(connection, project)
    : (await requireFileLink(connection, svgPath)).projectId;
  return describeProject(connection, projectId);
}

/** Returns the text to show. */
async function runAction(values: DialogValues): Promise<string> {
  switch (values.action) {
    case "request-code":
      await requestCode(runtime, values);
      return t("inkscape.codeSent", { email: values.email });
    case "verify-code":
      await verifyCode(runtime, values.code);
      return t("inkscape.signedIn");
    case "sign-out":
      await signOut(runtime);
      return t("inkscape.signedOut");
    case "status":
      return getStatusText(values);
    default:
      return sendDrawing(values);
  }
}

try {
  const values = parseDialogValues();
  const message = await runAction(values);
  if (values.confirm) console.error(message);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
