import {
  projectImportSchema,
  type ProjectImport,
} from "@cropmark/contract/integrations/project-import";
import { isPlainObject } from "es-toolkit";
import { parseInput } from "../../http/parse-request.ts";
import { parseJsonPayload } from "../deliveries/parse-payload.ts";
import { runTemplate } from "./template-process.ts";

/** A template sees the payload's fields by name, and the whole payload as `body`. */
export async function parseImport(
  payload: string,
  { workspaceId, template }: { workspaceId: string; template?: string | null },
): Promise<ProjectImport> {
  const body = parseJsonPayload(payload);
  const variables = { body, ...(isPlainObject(body) && body) };
  const fields = template ? await runTemplate({ workspaceId, template, variables }) : body;
  return parseInput(projectImportSchema, fields);
}
