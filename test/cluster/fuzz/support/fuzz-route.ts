import { projectImportSchema } from "@cropmark/contract/integrations/project-import";
import { routes } from "@cropmark/contract/route-table";
import { compact, mapValues } from "es-toolkit";
import fc from "fast-check";
import { expect } from "vitest";
import { toInputSchema } from "../../../support/routes/input-schemas.ts";
import { sendRequest } from "../../../support/routes/send-request.ts";
import { buildValidRequest } from "../../../support/routes/valid-requests.ts";
import { createSchemaArbitrary } from "./schema-values.ts";
import { numberArbitrary, textArbitrary } from "./values.ts";

/** The routes that take more than the id which the access policy checks. */
export const FUZZED_ROUTE_NAMES = Object.keys(routes).filter((name) => {
  const { body, query, path } = routes[name];
  return body || query || /:(?!id\b)/.test(path);
});

const cursorArbitrary = fc
  .array(fc.oneof(textArbitrary, numberArbitrary, fc.uuid(), fc.constant("2030-01-31T17:00:00Z")), {
    minLength: 1,
    maxLength: 3,
  })
  .map((values) => Buffer.from(JSON.stringify(values)).toString("base64url"));

function toUrlValues(values) {
  return mapValues({ ...values }, (value) =>
    typeof value === "string" ? value.toWellFormed() : JSON.stringify(value),
  );
}

function createRequestArbitrary(name, records) {
  const request = buildValidRequest(name, records);
  const grant = new URL(records.version.thumbnailUrl).searchParams.get("grant");
  // This route takes any JSON, and its handler applies the schema.
  const schemas = {
    ...request.route,
    ...(name === "receiveImport" && { body: projectImportSchema }),
  };
  const formats = {
    uuid: fc.constantFrom(...compact(Object.values(records).map((record) => record.id))),
    uri: textArbitrary.map((text) => `${records.receiverUrl}/${text}`),
  };
  function createPartArbitrary(part) {
    const [schema, example] = [schemas[part], request[part]];
    return schema
      ? createSchemaArbitrary(toInputSchema(schema), { example, formats })
      : fc.constant(example);
  }
  return fc
    .tuple(
      ...["params", "query", "body"].map(createPartArbitrary),
      fc.option(cursorArbitrary, { freq: 2 }),
    )
    .map(([params, query, body, cursor]) => ({
      params: toUrlValues({ ...request.params, ...params, id: request.params.id ?? "" }),
      query: { grant, ...toUrlValues(query), ...(cursor && { cursor }) },
      body,
    }));
}

/** Sends input generated from the route's schemas as a caller whom the route admits. */
export function fuzzRoute(name, { server, records, runCount, isDryRun }) {
  const route = routes[name];
  const tokensByAccess = { guest: records.author.token, integration: records.writeKey.secret };
  const isAuthorOnly = ["annotation", "comment"].includes(route.access.resource);
  const token = tokensByAccess[isAuthorOnly ? "guest" : route.access] ?? records.team.owner.token;

  const property = fc.asyncProperty(createRequestArbitrary(name, records), async (input) => {
    const { status } = await sendRequest(server, { route, token, isDryRun, ...input });
    expect(status).toBeLessThan(500);
  });
  return fc.assert(property, { numRuns: runCount });
}
