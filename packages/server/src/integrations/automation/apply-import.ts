import { ApiError } from "@cropmark/contract/http/errors";
import type { ProjectImport } from "@cropmark/contract/integrations/project-import";
import { differenceBy } from "es-toolkit";
import { getUrlFileName } from "../../outbound/download.ts";
import { createProject } from "../../projects/create-project.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import { updateProjectDetails } from "../../projects/update-details.ts";
import type { Services } from "../../services.ts";
import { inviteReviewers } from "../../sharing/invite-reviewers.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { toCaller } from "../connections/connection.ts";
import type { DeliveryAttempt, DeliveryResult } from "../deliveries/delivery-attempt.ts";
import { hasArtworkExtension } from "../imports/download-original.ts";
import { queueFileImports, type FileSource } from "../imports/queue-file-imports.ts";
import { sendProofWhenReady } from "../imports/send-when-ready.ts";
import { parseImport } from "./parse-import.ts";

interface ImportAttempt extends DeliveryAttempt<"automation"> {
  input: ProjectImport;
}

/** A file with the same name is the next version. A name such as `download` identifies nothing. */
function toFileSource({ url, name }: ProjectImport["files"][number]): FileSource {
  const urlFileName = getUrlFileName(url);
  const key = name ?? (hasArtworkExtension(urlFileName) ? urlFileName : url);
  return { key, url, fileName: name };
}

async function upsertProject(
  write: Write,
  { id, connection, input }: ImportAttempt,
): Promise<ProjectRow> {
  const { workspaceId } = connection;
  const { projectId, orderNumber, name, description, dueDate } = input;
  const details = { orderNumber, name, description, dueDate };
  // A new project takes the delivery's id, so a repeated attempt finds it.
  const filter = !projectId && orderNumber ? { orderNumber } : { id: projectId ?? id };
  const project = await write
    .database("projects")
    .where({ workspaceId, ...filter })
    .forNoKeyUpdate()
    .first();
  if (project?.status === "archived") {
    throw new ApiError({
      code: "project_archived",
      message: "The project is archived. Restore it, then retry.",
    });
  }
  if (project) {
    await updateProjectDetails(write, { project, details });
    return project;
  }
  if (projectId)
    throw new ApiError({
      code: "not_found",
      message: "No project in this workspace has this projectId",
    });
  const newProject = {
    ...details,
    name: name ?? `Order ${orderNumber}`,
    workspaceId,
    createdBy: connection.id,
  };
  return createProject({ ...write, key: id }, newProject);
}

async function importProject(write: Write, attempt: ImportAttempt): Promise<DeliveryResult> {
  const { files, reviewers } = attempt.input;
  const { id: projectId, name } = await upsertProject(write, attempt);
  await queueFileImports(write, { projectId, attempt, sources: files.map(toFileSource) });

  const mailedReviewers = await write
    .database("reviewers")
    .where({ projectId, isHeld: false, removedAt: null })
    .whereNotNull("invitedAt")
    .select("email");
  const emails = differenceBy(reviewers, mailedReviewers, ({ email }) => email);
  if (emails.length > 0) {
    const hold = files.length > 0;
    await inviteReviewers(write, { projectId, emails, hold });
    if (hold) await sendProofWhenReady(write, projectId);
  }
  return {
    summary: `${attempt.input.name ?? name}: project ${projectId === attempt.id ? "created" : "updated"}`,
  };
}

export async function applyImport(
  services: Services,
  attempt: DeliveryAttempt<"automation">,
): Promise<DeliveryResult> {
  const { workspaceId, config } = attempt.connection;
  const input = await parseImport(attempt.payload, { workspaceId, template: config.template });
  return runJobWrite(services, (write) => importProject(write, { ...attempt, input }), {
    actor: toCaller(attempt.connection),
  });
}
