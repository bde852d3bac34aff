import { routes } from "@cropmark/contract/route-table";
import { expect, test } from "vitest";
import { getOpenApiDocument } from "./openapi.ts";

const document = getOpenApiDocument();
const operations = Object.entries(document.paths!).flatMap(([path, methods]) =>
  Object.values(methods).map((operation) => ({ path, ...operation })),
);

test("every route is an operation", () => {
  expect(operations.map(({ operationId }) => operationId).toSorted()).toEqual(
    Object.keys(routes).toSorted(),
  );
});

test("every path parameter is declared", () => {
  for (const { path, parameters = [] } of operations) {
    const declaredNames = parameters
      .filter((parameter) => parameter.in === "path")
      .map(({ name }) => name);
    expect([path, ...declaredNames.toSorted()]).toEqual([
      path,
      ...(path.match(/(?<=\{)\w+/g) ?? []).toSorted(),
    ]);
  }
});

test("every schema reference resolves", () => {
  const references = new Set(JSON.stringify(document).match(/(?<="\$ref":")[^"]+/g));
  const definitions = Object.keys(document.components!.schemas!).map(
    (name) => `#/components/schemas/${name}`,
  );

  expect(definitions).toEqual(
    expect.arrayContaining(["#/components/schemas/Project", ...references]),
  );
});
