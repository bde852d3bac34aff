import { createFieldError } from "@cropmark/contract/http/errors";
import type { List, ListQuery } from "@cropmark/contract/http/pagination";
import { attempt } from "es-toolkit";
import type { Knex } from "knex";
import pg from "pg";
import { z } from "zod";

const DATA_EXCEPTION_CLASS = "22";

interface PaginationOptions extends ListQuery {
  /** Non-null columns that are unique together. Each must be selected under its own name. */
  orderBy: string[];
  direction?: "asc" | "desc";
}

/** Keyset pagination: the cost of a page does not depend on how many rows precede it. */
export async function paginateQuery<Row extends object>(
  query: Knex.QueryBuilder,
  { orderBy, direction = "asc", limit, cursor }: PaginationOptions,
): Promise<List<Row>> {
  if (cursor) {
    const columns = orderBy.map(() => "??").join(", ");
    const values = orderBy.map(() => "?").join(", ");
    const operator = direction === "asc" ? ">" : "<";
    query.whereRaw(`(${columns}) ${operator} (${values})`, [
      ...orderBy,
      ...decodeCursor(cursor, orderBy.length),
    ]);
  }
  const rows: Row[] = await query
    .orderBy(orderBy.map((column) => ({ column, order: direction })))
    .limit(limit + 1)
    .catch((error: unknown) => {
      // PostgreSQL is the first to learn that a cursor value does not fit its column's type.
      const isDataException =
        error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
      throw cursor && isDataException ? createCursorError() : error;
    });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > limit;
  return { items, nextCursor: hasNextPage ? encodeCursor(lastItem, orderBy) : null };
}

function encodeCursor(row: object, orderBy: string[]): string {
  const values = orderBy.map((column) => Reflect.get(row, column.replace(/^.*\./, "")));
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function decodeCursor(cursor: string, valueCount: number): (string | number)[] {
  const schema = z.array(z.union([z.string(), z.number()])).length(valueCount);
  const [, values] = attempt(() =>
    schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString())),
  );
  if (!values) throw createCursorError();
  return values;
}

function createCursorError(): Error {
  return createFieldError({
    field: "cursor",
    message: "cursor must be a nextCursor from this list",
  });
}
