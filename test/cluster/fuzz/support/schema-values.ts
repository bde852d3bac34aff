import { mapValues } from "es-toolkit";
import fc from "fast-check";
import { createJsonArbitrary, numberArbitrary, textArbitrary } from "./values.ts";

const jsonArbitrary = createJsonArbitrary();

const STRINGS_BY_FORMAT = {
  date: fc.constantFrom("2030-01-31", "0001-01-01", "0000-01-01", "9999-12-31", "2030-02-30"),
  "date-time": fc.constantFrom(
    "2030-01-31T17:00:00Z",
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.9999Z",
    "9999-12-31T23:59:59-23:59",
  ),
};

function createConformingArbitrary(schema, { example, formats }) {
  const createChild = (child, childExample) =>
    createSchemaArbitrary(child, { example: childExample, formats });
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((each) => createChild(each, example)));
  if (schema.allOf) {
    const parts = fc.tuple(...schema.allOf.map((each) => createChild(each, example)));
    return parts.map((values) => Object.assign({}, ...values));
  }
  if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch (schema.type) {
    case "object":
      if (!schema.properties) return fc.dictionary(textArbitrary, jsonArbitrary, { maxKeys: 3 });
      return fc.record(
        mapValues(schema.properties, (child, name) => createChild(child, example?.[name])),
        { requiredKeys: schema.required ?? [] },
      );
    case "array":
      return fc.array(createChild(schema.items, example?.[0]), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case "string":
      return formats[schema.format] ?? STRINGS_BY_FORMAT[schema.format] ?? textArbitrary;
    case "number":
    case "integer":
      return fc.oneof(
        { arbitrary: fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1), weight: 4 },
        numberArbitrary,
      );
    case "boolean":
      return fc.boolean();
    default:
      return jsonArbitrary;
  }
}

/**
 * Values that mostly conform to a JSON Schema, so that many get past validation. Any part can also
 * be the matching part of `example`, or any JSON. `formats` supplies ids and URLs.
 */
export function createSchemaArbitrary(schema, { example, formats }) {
  const isExampleUsed = example !== undefined && typeof example !== "object";
  return fc.oneof(
    { arbitrary: createConformingArbitrary(schema, { example, formats }), weight: 30 },
    { arbitrary: fc.constant(example), weight: isExampleUsed ? 30 : 0 },
    jsonArbitrary,
  );
}
