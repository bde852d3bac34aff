// The entry point of the template process.
import { ApiError } from "@cropmark/contract/http/errors";
import { serveRequests } from "@cropmark/render/processes/serve-requests";
import type { TemplateReply, TemplateTask } from "./template-process.ts";
import { checkTemplateSyntax, renderTemplate } from "./templates.ts";

function runTask({ template, variables }: TemplateTask): TemplateReply {
  try {
    return {
      value: variables ? renderTemplate(template, variables) : checkTemplateSyntax(template),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { errorMessage: error.message };
  }
}

serveRequests(runTask);
