import { ApiError, createNotFoundError } from "@cropmark/contract/http/errors";
import type { Route } from "@cropmark/contract/http/route";
import type { Request } from "express";
import type { z } from "zod";

export interface RequestInput {
  params: Record<string, unknown> | undefined;
  query: unknown;
  body: unknown;
}

/** Throws a 400 whose message names the first invalid field, and whose `fields` lists them all. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join(".") || "body"] ??= issue.message;
  const [firstField] = Object.entries(fields);
  throw new ApiError({
    code: "invalid",
    message: firstField?.join(": ") ?? "Invalid input",
    fields,
  });
}

export function parseRequest(route: Route, request: Request): RequestInput {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw createNotFoundError();
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}
