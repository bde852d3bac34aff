import { getProjectPath } from "@cropmark/contract/app-paths";
import type { Asset } from "@cropmark/contract/files/schemas";
import type { Connection } from "../core/account.ts";
import { listActiveAssets, listOpenMarks } from "../core/lookups.ts";
import { t } from "../core/wording.ts";

async function describeAsset(
  connection: Connection,
  { id, title, currentVersion, status }: Asset,
): Promise<string> {
  const marks = await listOpenMarks(connection, id);
  const markLines = marks.map(({ heading, body }) => `• ${heading}: ${body}`);
  const heading = `${title}, ${t("version", { number: currentVersion.number })}: ${t(`status.${status}`)}`;
  return `${heading}\n${markLines.join("\n") || t("file.noOpenMarks")}`;
}

export async function describeProject(connection: Connection, projectId: string): Promise<string> {
  const { api, serverUrl } = connection;
  const params = { id: projectId };
  const [project, reviewers, assets] = await Promise.all([
    api.call("getProject", { params }),
    api.listAll("listReviewers", { params }),
    listActiveAssets(connection, projectId),
  ]);
  const reviewerLines = reviewers.map(({ name, state }) => `• ${name}: ${t(`status.${state}`)}`);
  return [
    `${project.name}: ${t(`status.${project.status}`)}\n${serverUrl}${getProjectPath({ projectId })}`,
    `${t("project.reviewers")}\n${reviewerLines.join("\n") || t("project.noReviewers")}`,
    ...(await Promise.all(assets.map((asset) => describeAsset(connection, asset)))),
  ].join("\n\n");
}
