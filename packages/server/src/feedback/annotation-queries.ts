import { formatAnnotationLabel } from "@cropmark/contract/feedback/labels";
import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import { paginateQuery } from "../database/pagination.ts";
import { requireRow } from "../database/rows.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { describeAuthor, type MessageState, selectMessages } from "./message-query.ts";
import type { AnnotationRow } from "./tables.ts";

export function toAnnotation(services: Services, row: AnnotationRow & MessageState): Annotation {
  return { ...row, ...describeAuthor(services, row), label: formatAnnotationLabel(row) };
}

export async function getAnnotation(
  services: Services,
  { caller, params }: Pick<ApiRequest<"getAnnotation">, "caller" | "params">,
): Promise<Annotation> {
  const annotations = selectMessages(services.database, { table: "annotations", caller });
  return toAnnotation(services, requireRow(await annotations.where("message.id", params.id)));
}

export async function listAnnotations(
  services: Services,
  { caller, params, query }: ApiRequest<"listAnnotations">,
): Promise<List<Annotation>> {
  const annotations = selectMessages(services.database, { table: "annotations", caller });
  annotations.where("message.versionId", params.id);
  if (caller.kind === "guest") annotations.where("message.teamOnly", false);
  const list = await paginateQuery<AnnotationRow & MessageState>(annotations, {
    ...query,
    orderBy: ["message.createdAt", "message.id"],
  });
  return { ...list, items: list.items.map((row) => toAnnotation(services, row)) };
}
