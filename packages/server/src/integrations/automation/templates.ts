import { ApiError } from "@cropmark/contract/http/errors";
import { Liquid, toValue, type Context } from "liquidjs";
import { isNestedTooDeeply } from "../../http/json-depth.ts";

const MAX_OUTPUT_LENGTH = 256 * 1024;
// Liquid counts one unit for each character or array item that a template creates.
const MEMORY_LIMIT_UNITS = 2_000_000;
const RENDER_TIMEOUT_MS = 500;
// `capture` escapes the memory limit, and the others load further templates.
const REMOVED_TAGS = ["capture", "include", "render", "layout", "block"];

function serializeValue(this: { context: Context }, value: unknown): string {
  // Charging value by value stops an array of many references to one large string early.
  return JSON.stringify(toValue(value) ?? null, (key, item: unknown) => {
    this.context.memoryLimit.use(key.length + (typeof item === "string" ? item.length : 1));
    return item;
  });
}

/** Escapes an output for use inside a JSON string, so that no value can add a field. */
function escapeOutput(this: { context: Context }, output: unknown): string {
  const value: unknown = toValue(output) ?? "";
  const text = typeof value === "string" ? value : serializeValue.call(this, value);
  return serializeValue.call(this, text).slice(1, -1);
}

function createEngine(): Liquid {
  const liquid = new Liquid({
    templates: {},
    ownPropertyOnly: true,
    strictFilters: true,
    timezoneOffset: 0,
    locale: "en",
    memoryLimit: MEMORY_LIMIT_UNITS,
    renderLimit: RENDER_TIMEOUT_MS,
    outputEscape: escapeOutput,
  });
  for (const tag of REMOVED_TAGS) delete liquid.tags[tag];
  delete liquid.filters.raw;
  liquid.registerFilter("json", { raw: true, handler: serializeValue });
  return liquid;
}

const engine = createEngine();

function createTemplateError(problem: string): ApiError {
  return new ApiError({ code: "invalid", message: `The template ${problem}` });
}

function runEngine<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (error instanceof SyntaxError)
      throw createTemplateError(`doesn’t produce valid JSON: ${error.message}`);
    // Liquid reports an exceeded limit as a plain error.
    if (error instanceof Error && !(error instanceof ApiError))
      throw createTemplateError(`has an error: ${error.message}`);
    throw error;
  }
}

export function checkTemplateSyntax(template: string): void {
  runEngine(() => engine.parse(template));
}

/** Gives the JSON value that `template` makes of `variables`, or throws a 400 that says why not. */
export function renderTemplate(template: string, variables: object): unknown {
  return runEngine(() => {
    const output: string = engine.parseAndRenderSync(template, variables);
    if (output.length > MAX_OUTPUT_LENGTH) throw createTemplateError("produces more than 256 kB");
    const value: unknown = JSON.parse(output);
    if (isNestedTooDeeply(value)) throw createTemplateError("nests its output too deeply");
    return value;
  });
}
