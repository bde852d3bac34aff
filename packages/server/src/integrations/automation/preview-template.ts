import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import type { AutomationConfig } from "@cropmark/contract/integrations/configs";
import { DEFAULT_IMPORT_SAMPLE } from "@cropmark/contract/integrations/ready-templates";
import type { ApiRequest } from "../../http/api-request.ts";
import type { RateLimit } from "../../rate-limits/rate-limiter.ts";
import type { Services } from "../../services.ts";
import { createSampleEvent } from "../events/sample-event.ts";
import { parseImport } from "./parse-import.ts";
import { runTemplate } from "./template-process.ts";

const PREVIEWS_PER_USER: RateLimit = {
  name: "template-previews",
  points: 120,
  durationSeconds: 60,
  store: "memory",
  message: "The preview updates at most 120 times a minute. It will be back shortly.",
};

export async function previewTemplate(
  services: Services,
  {
    body: { direction, template, sample },
    caller,
    grant: { workspaceId },
  }: ApiRequest<"previewTemplate">,
): Promise<{ output: string | null; error: string | null }> {
  await services.rateLimiter.consume(PREVIEWS_PER_USER, caller.id);

  async function renderSample(): Promise<unknown> {
    if (direction === "in")
      return parseImport(sample || DEFAULT_IMPORT_SAMPLE, { workspaceId, template });
    const event = createSampleEvent(services, workspaceId);
    return template ? runTemplate({ workspaceId, template, variables: event }) : event;
  }

  try {
    return { output: JSON.stringify(await renderSample(), null, 2), error: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { output: null, error: error.message };
  }
}

/** Refuses a template that could never work. It may have to queue, so hold no transaction. */
export async function checkTemplate(
  services: Services,
  { workspaceId, direction, template }: Partial<AutomationConfig> & { workspaceId: string },
): Promise<void> {
  if (!template) return;
  // Incoming data is unknown, so only the syntax of its template counts.
  const variables = direction === "in" ? undefined : createSampleEvent(services, workspaceId);
  try {
    await runTemplate({ workspaceId, template, variables });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw createFieldError({ field: "config.template", message: error.message });
  }
}
