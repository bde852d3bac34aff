import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { setUpTestServer } from "../../../../test/support/test-server.ts";
import { runBatched } from "./batched-query.ts";

const { database } = (await setUpTestServer()).services;

/** Selects `value` as many times as its remainder by 3. */
function selectCopies(connection, value) {
  return runBatched(connection, {
    name: "selectCopies",
    keyColumns: "value integer",
    sql: "select key.value, txid_current() as transaction_id from generate_series(1, key.value % 3)",
    key: { value },
  });
}

test("each of many concurrent calls gets its own rows", async () => {
  const values = range(50);

  const results = await Promise.all(values.map((value) => selectCopies(database, value)));

  expect(results.map((rows) => rows.map((row) => row.value))).toEqual(
    values.map((value) => Array(value % 3).fill(value)),
  );
});

test("concurrent calls share a statement, unless one is in a transaction", async () => {
  const [[first], [second], [inTransaction]] = await database.transaction((transaction) =>
    Promise.all([database, database, transaction].map((each) => selectCopies(each, 1))),
  );

  expect(second.transactionId).toBe(first.transactionId);
  expect(inTransaction.transactionId).not.toBe(first.transactionId);
});
