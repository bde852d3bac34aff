import {
  projectImportSchema,
  type ProjectImport,
} from "@cropmark/contract/integrations/project-import";
import { isPlainObject } from "es-toolkit";
import { parseInput } from "../../http/parse-request.ts";
import { parseJsonPayload } from "../deliveries/parse-payload.ts";
import { renderTemplate } from "./templates.ts";

/** A template sees the payload's fields by name, and the whole payload as `body`. */
export function parseImport(payload: string, template: string | null | undefined): ProjectImport {
  const body = parseJsonPayload(payload);
  const variables = { body, ...(isPlainObject(body) && body) };
  return parseInput(projectImportSchema, template ? renderTemplate(template, variables) : body);
}
