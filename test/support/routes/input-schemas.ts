import { z } from "zod";

/** What a caller may send for `schema`, as JSON Schema. */
export function toInputSchema(schema) {
  return z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
}

function listSubschemas({ anyOf = [], oneOf = [], allOf = [], items = [] }) {
  return [anyOf, oneOf, allOf, items].flat();
}

function containsId(schema) {
  return schema.format === "uuid" || listSubschemas(schema).some(containsId);
}

function listProperties(schema) {
  return [
    ...Object.entries(schema.properties ?? {}),
    ...listSubschemas(schema).flatMap(listProperties),
  ];
}

/** The inputs that hold an id which the access policy never sees, as `body.versionId`. */
export function listIdFields(route) {
  const fields = ["params", "query", "body"].flatMap((part) => {
    const properties = route[part] ? listProperties(toInputSchema(route[part])) : [];
    return properties.filter(([, schema]) => containsId(schema)).map(([name]) => `${part}.${name}`);
  });
  return [...new Set(fields)].filter((field) => field !== "params.id");
}
