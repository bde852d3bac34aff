import { promisify } from "node:util";
import { ApiError, createNotFoundError } from "@cropmark/contract/http/errors";
import type { Route } from "@cropmark/contract/http/route";
import express, { type Request, type Response } from "express";
import type { z } from "zod";

// Any Content-Type is read as JSON, because curl and automation tools often send a default one.
const readJsonBody = promisify(express.json({ limit: "1mb", type: () => true }));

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

export async function parseRequest(
  route: Route,
  request: Request,
  response: Response,
): Promise<RequestInput> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw createNotFoundError();
  if (route.body) await readJsonBody(request, response);
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}
