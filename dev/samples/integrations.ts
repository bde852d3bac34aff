import type { RouteInput } from "@cropmark/client/route-types";
import { READY_TEMPLATES } from "@cropmark/contract/integrations/ready-templates";
import type { Integration } from "@cropmark/contract/integrations/schemas";
import type { Studio } from "./studio.ts";

export function addIntegration(
  { owner, workspace }: Studio,
  body: RouteInput<"createIntegration">["body"],
): Promise<Integration> {
  return owner.api.call("createIntegration", { params: { id: workspace.id }, body });
}

/** A chat channel and an automation, which both post below `receiverUrl`. */
export async function seedOutgoingIntegrations(studio: Studio, receiverUrl: string): Promise<void> {
  await addIntegration(studio, {
    kind: "chat",
    config: {
      name: "#proofs",
      service: "mattermost",
      url: `${receiverUrl}/team-chat`,
      events: ["decision.created", "project.approved"],
    },
  });
  await addIntegration(studio, {
    kind: "automation",
    config: {
      name: "Print queue",
      url: `${receiverUrl}/print-queue`,
      events: ["project.approved"],
      template: READY_TEMPLATES.find(({ name }) => name === "printJob")?.template,
    },
  });
}
