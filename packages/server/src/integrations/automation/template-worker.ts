// The entry point of the template process. It exits when its parent does.
import { ApiError } from "@cropmark/contract/http/errors";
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

process.on("message", (task: TemplateTask) => process.send?.(runTask(task)));
process.send?.({});
