import { randomUUID } from "node:crypto";
import { API_BASE_PATH, IDEMPOTENCY_HEADER } from "@cropmark/contract/http/route";
import { buildRoutePath } from "@cropmark/contract/http/route-path";
import { request } from "undici";

const DRY_RUN_KEY_PREFIX = "dddddddd";

/** The message of the 409 that ends a dry run. */
export const DRY_RUN_MESSAGE = "This conflicts with another change. Try again.";

/**
 * Makes PostgreSQL refuse the commit of each write that is sent with `isDryRun`. Such a write
 * runs in full and changes nothing, so every route can be tried on the same records.
 */
export async function enableDryRuns(server) {
  await server.services.database.raw(`
    create function refuse_commit() returns trigger language plpgsql
      as $$ begin raise unique_violation; end $$;
    create constraint trigger dry_run after insert on write_receipts initially deferred
      for each row when (starts_with(new.key::text, '${DRY_RUN_KEY_PREFIX}'))
      execute function refuse_commit()`);
}

/** Unlike the typed client, this sends any input, and returns a refusal instead of throwing it. */
export async function sendRequest(
  server,
  { route, params, query, body, headers, token, isDryRun },
) {
  const url = `${server.url}${API_BASE_PATH}${buildRoutePath(route, params)}?${new URLSearchParams(query)}`;
  const response = await request(url, {
    method: route.method,
    headers: {
      ...headers,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isDryRun && { [IDEMPOTENCY_HEADER]: randomUUID().replace(/^\w+/, DRY_RUN_KEY_PREFIX) }),
    },
    body: route.rawBodyType ? body : JSON.stringify(body),
  });
  const status = response.statusCode;
  const text = await response.body.text();
  const error = status < 400 ? undefined : JSON.parse(text || "{}").error;
  return { status, headers: response.headers, text, error };
}
