import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import type { AutomationConfig } from "@cropmark/contract/integrations/configs";
import { DEFAULT_IMPORT_SAMPLE } from "@cropmark/contract/integrations/ready-templates";
import type { ApiRequest } from "../../http/api-request.ts";
import type { RateLimit } from "../../rate-limits/rate-limiter.ts";
import type { Services } from "../../services.ts";
import { createSampleEvent } from "../events/sample-event.ts";
import { parseImport } from "./parse-import.ts";
import { checkTemplateSyntax, renderTemplate } from "./templates.ts";

const PREVIEWS_PER_USER: RateLimit = {
  name: "template-previews",
  points: 120,
  durationSeconds: 60,
  store: "memory",
  message: "The preview updates at most 120 times a minute. It will be back shortly.",
};

export async function previewTemplate(
  services: Services,
  { body: { direction, template, sample }, caller, grant }: ApiRequest<"previewTemplate">,
): Promise<{ output: string | null; error: string | null }> {
  await services.rateLimiter.consume(PREVIEWS_PER_USER, caller.id);

  function renderSample(): unknown {
    if (direction === "in") return parseImport(sample || DEFAULT_IMPORT_SAMPLE, template);
    const event = createSampleEvent(services, grant.workspaceId);
    return template ? renderTemplate(template, event) : event;
  }

  try {
    return { output: JSON.stringify(renderSample(), null, 2), error: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { output: null, error: error.message };
  }
}

/** Refuses a template that could never work. Incoming data is unknown, so only its syntax counts. */
export function checkTemplate(services: Services, { direction, template }: AutomationConfig): void {
  if (!template) return;
  try {
    if (direction === "in") checkTemplateSyntax(template);
    else renderTemplate(template, createSampleEvent(services));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw createFieldError({ field: "config.template", message: error.message });
  }
}
