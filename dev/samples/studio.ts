import type { ApiClient } from "@cropmark/client/api-client";
import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Version } from "@cropmark/contract/files/schemas";
import type { Mark } from "@cropmark/contract/geometry/schemas";
import { DAY_MS } from "@cropmark/server/durations";
import { createProof, type ProofFile } from "../scenario/proofs.ts";
import type { Account, Team } from "../scenario/team.ts";

export interface Studio extends Team {
  priya: Account;
  sam: Account;
}

interface Participant {
  api: ApiClient;
}

interface SampleProject {
  name: string;
  description: string;
  orderNumber?: string;
  dueInDays: number;
  stageName: "Initiated" | "Under Review" | "Client Feedback";
  file: ProofFile;
}

type SampleMark = Mark & { body: string; page?: number; color?: string; teamOnly?: boolean };

export function getInstantInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** Gives the first version of the new project. */
export async function addProject(
  studio: Studio,
  { dueInDays, stageName, ...details }: SampleProject,
): Promise<Version> {
  const dueDate = getInstantInDays(dueInDays).slice(0, "yyyy-mm-dd".length);
  const { project, version } = await createProof(studio, { ...details, dueDate });
  const stageId = studio.stages.find((stage) => stage.name === stageName)?.id;
  await studio.owner.api.call("updateProject", { params: { id: project.id }, body: { stageId } });
  return version;
}

export function addMark(
  { api }: Participant,
  version: Version,
  mark: SampleMark,
): Promise<Annotation> {
  return api.call("createAnnotation", {
    params: { id: version.id },
    body: { page: 1, color: "#dc2626", ...mark },
  });
}

export async function addReply(
  { api }: Participant,
  annotation: Annotation,
  body: string,
): Promise<void> {
  await api.call("createComment", {
    params: { id: annotation.projectId },
    body: { body, annotationId: annotation.id },
  });
}
