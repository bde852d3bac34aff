import type { ApiClient } from "@cropmark/client/api-client";
import type { RouteInput } from "@cropmark/client/route-types";
import { createProof } from "../../dev/scenario/proofs.ts";
import { addMember, createTeam } from "../../dev/scenario/team.ts";
import type { TestServer } from "./test-server.ts";

interface Caller {
  api: ApiClient;
}

/** A new workspace with an owner, a member named Sam Okafor, and one rendered file. */
export async function createReview(server: TestServer) {
  const team = await createTeam(server);
  const sam = await addMember(team, { displayName: "Sam Okafor" });
  const proof = await createProof(team);
  await server.waitForJobs();
  return { team, owner: team.owner, sam, ...proof };
}

/** Adds a mark: by default, a red pin at the centre of page 1. */
export function addMark({ api }: Caller, versionId: string, details = {}) {
  return api.call("createAnnotation", {
    params: { id: versionId },
    body: {
      page: 1,
      shape: "pin",
      geometry: { x: 0.5, y: 0.5 },
      color: "#dc2626",
      body: "Logo too small",
      ...details,
    },
  });
}

export function addComment(
  { api }: Caller,
  projectId: string,
  details: Partial<RouteInput<"createComment">["body"]> = {},
) {
  const body = { body: "Agreed", ...details };
  return api.call("createComment", { params: { id: projectId }, body });
}

export function markRead({ api }: Caller, { id, projectId }: { id: string; projectId: string }) {
  return api.call("markMessagesRead", { params: { id: projectId }, body: { messageIds: [id] } });
}
