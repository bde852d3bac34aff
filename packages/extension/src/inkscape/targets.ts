import { MAX_LIST_LIMIT } from "@cropmark/contract/http/pagination";
import { foldText } from "@cropmark/contract/projects/fold-text";
import type { Connection } from "../core/account.ts";
import { type FileLink, loadDocumentRecord } from "../core/document-records.ts";
import { UserError } from "../core/errors.ts";
import { ignoreNotFound, listActiveAssets } from "../core/lookups.ts";
import type { SendTarget } from "../core/send-document.ts";
import { t } from "../core/wording.ts";
import type { DialogValues } from "./dialog-values.ts";
import { getDrawing } from "./drawing.ts";

const MAX_LISTED_CHOICES = 15;

interface Choice {
  id: string;
  names: string[];
}

/**
 * Inkscape's dialogs cannot list records, so the user types a name. Only a whole name is accepted,
 * because a guess could send a drawing to another client's project.
 */
function selectChoice(
  kind: "workspace" | "project" | "file",
  choices: Choice[],
  typedName: string,
): string {
  const [match, ...otherMatches] = choices.filter(({ names }) =>
    names.some((name) => foldText(name) === foldText(typedName)),
  );
  if (match && otherMatches.length === 0) return match.id;
  const lines = choices.slice(0, MAX_LISTED_CHOICES).map(({ names }) => `• ${names.join(" · ")}`);
  throw new UserError([t(`inkscape.choose.${kind}`), ...lines].join("\n"));
}

export async function findProjectId({ api }: Connection, typedName: string): Promise<string> {
  const workspaces = await api.listAll("listWorkspaces", {});
  const pages = await Promise.all(
    workspaces.map(({ id }) =>
      api.call("listProjects", { params: { id }, query: { q: typedName, limit: MAX_LIST_LIMIT } }),
    ),
  );
  const choices = pages
    .flatMap(({ items }) => items)
    .map(({ id, name, orderNumber }) => ({
      id,
      names: orderNumber ? [name, orderNumber] : [name],
    }));
  return selectChoice("project", choices, typedName);
}

export async function requireFileLink(connection: Connection, svgPath: string): Promise<FileLink> {
  const { link } = await loadDocumentRecord(connection, getDrawing(svgPath).key);
  if (!link) throw new UserError(t("inkscape.notLinked"));
  return link;
}

/** The dialog reopens on its last tab, where Apply would duplicate the project or the file. */
function createAlreadySentError(projectName: string): UserError {
  return new UserError(t("inkscape.alreadyInProject", { name: projectName }));
}

async function resolveNewProject(
  connection: Connection,
  values: DialogValues,
): Promise<SendTarget> {
  const { api } = connection;
  const drawing = getDrawing(values.svgPath);
  const projectName = values.name || drawing.name;

  const { link } = await loadDocumentRecord(connection, drawing.key);
  const linkedProject =
    link &&
    (await api.call("getProject", { params: { id: link.projectId } }).catch(ignoreNotFound));
  if (linkedProject?.name === projectName) throw createAlreadySentError(projectName);

  const workspaces = await api.listAll("listWorkspaces", {});
  const [firstWorkspace, ...otherWorkspaces] = workspaces;
  if (firstWorkspace && otherWorkspaces.length === 0 && !values.workspace)
    return { workspaceId: firstWorkspace.id, projectName };
  const choices = workspaces.map(({ id, name }) => ({ id, names: [name] }));
  return { workspaceId: selectChoice("workspace", choices, values.workspace), projectName };
}

async function resolveExistingProject(
  connection: Connection,
  { project, file, svgPath }: DialogValues,
): Promise<SendTarget> {
  const projectId = await findProjectId(connection, project);
  const assets = await listActiveAssets(connection, projectId);
  const choices = assets.map(({ id, title }) => ({ id, names: [title] }));
  if (file) return { projectId, assetId: selectChoice("file", choices, file) };

  const { link } = await loadDocumentRecord(connection, getDrawing(svgPath).key);
  if (assets.some(({ id }) => id === link?.assetId)) throw createAlreadySentError(project);
  return { projectId };
}

export function resolveSendTarget(
  connection: Connection,
  values: DialogValues,
): Promise<SendTarget> {
  if (values.action === "new-project") return resolveNewProject(connection, values);
  if (values.action === "existing-project") return resolveExistingProject(connection, values);
  return requireFileLink(connection, values.svgPath);
}
