import { hasPermission } from "@cropmark/contract/access/permissions";
import { errorResponseSchema } from "@cropmark/contract/http/errors";
import { idSchema } from "@cropmark/contract/http/fields";
import {
  API_BASE_PATH,
  getSuccessStatus,
  IDEMPOTENCY_HEADER,
  type Access,
  type Route,
} from "@cropmark/contract/http/route";
import { routes } from "@cropmark/contract/route-table";
import { once } from "es-toolkit";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";

/** The reference lists these first, in the order that an integration meets them. */
const LEADING_COLLECTIONS = ["health", "key", "projects", "assets", "versions", "reviewers"];

const DESCRIPTION = `Send a workspace API key or a session token as \`Authorization: Bearer\`. \`GET /key\` gives a key's \`workspaceId\`.

A list is \`{items, nextCursor}\`. An error is \`{error: {code, message}}\`. A write that repeats its \`Idempotency-Key\` answers as it did the first time and changes nothing.`;

const CALLER_NAMES = [
  ["owner", "the owner"],
  ["admin", "admins"],
  ["member", "members"],
  ["key_write", "read-and-write API keys"],
  ["key_read", "read-only API keys"],
  ["guest_comment", "commenting guests"],
  ["guest_view", "view-only guests"],
] as const;

const ACCESS_DESCRIPTIONS = {
  public: "Needs no bearer token.",
  account: "For signed-in users.",
  guest: "For guests.",
  integration: "For API keys.",
};

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

const writeHeadersSchema = z.object({
  [IDEMPOTENCY_HEADER]: idSchema.optional().describe("A create uses it as the new record's id"),
});

function describeAccess(access: Access): string {
  if (typeof access === "string") return ACCESS_DESCRIPTIONS[access];
  const names = CALLER_NAMES.filter(([role]) => hasPermission(role, access.permission)).map(
    ([, name]) => name,
  );
  return `For ${new Intl.ListFormat("en-GB").format(names)}.`;
}

function describeSecurity(access: Access): ZodOpenApiOperationObject["security"] {
  if (access === "public") return [];
  return typeof access === "object" && access.signedUrl ? [{ signedUrl: [] }] : [{ bearer: [] }];
}

function describeRequestContent({ body, rawBodyType }: Route): ZodOpenApiContentObject | undefined {
  if (body) return { "application/json": { schema: body } };
  if (rawBodyType === "multipart/form-data") {
    return {
      [rawBodyType]: {
        schema: { type: "object", properties: { file: BINARY_SCHEMA }, required: ["file"] },
      },
    };
  }
  return rawBodyType ? { [rawBodyType]: {} } : undefined;
}

function describeResponseContent({
  response,
  rawResponseType,
}: Route): ZodOpenApiContentObject | undefined {
  if (response) return { "application/json": { schema: response } };
  return rawResponseType ? { [rawResponseType]: { schema: BINARY_SCHEMA } } : undefined;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const requestContent = describeRequestContent(route);
  return {
    summary: route.summary,
    description: describeAccess(route.access),
    security: describeSecurity(route.access),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.method !== "GET" && { header: writeHeadersSchema }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [getSuccessStatus(route)]: {
        description: "Success",
        content: describeResponseContent(route),
      },
      default: {
        description: "A refusal",
        content: { "application/json": { schema: errorResponseSchema } },
      },
    },
  };
}

/** `/projects/:id/comments` is listed with `/comments/:id`, and `/projects/:id/archive` with projects. */
function getCollectionName({ path }: Route): string {
  const [, parentName = "", , childName] = path.split("/");
  const isCollection = Object.values(routes).some((route) =>
    route.path.startsWith(`/${childName}/:id`),
  );
  return isCollection && childName ? childName : parentName;
}

function describePaths(): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const path = route.path.replaceAll(/:(\w+)/g, "{$1}");
    const operation = {
      ...describeOperation(route),
      operationId,
      tags: [getCollectionName(route)],
    };
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation };
  }
  return paths;
}

export const getOpenApiDocument = once(() =>
  createDocument({
    openapi: "3.1.0",
    info: { title: "Cropmark API", version: "1", description: DESCRIPTION },
    servers: [{ url: API_BASE_PATH }],
    tags: LEADING_COLLECTIONS.map((name) => ({ name })),
    paths: describePaths(),
    components: {
      securitySchemes: {
        bearer: { type: "http", scheme: "bearer" },
        signedUrl: {
          type: "apiKey",
          in: "query",
          name: "grant",
          description: "Part of each media URL that the API gives out",
        },
      },
    },
  }),
);
