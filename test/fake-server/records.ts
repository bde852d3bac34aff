import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { createNotFoundError } from "@cropmark/contract/http/errors";

export const FAKE_SERVER_URL = "https://proofs.example.com";

const TABLE_NAMES = [
  "users",
  "sessions",
  "workspaces",
  "stages",
  "projects",
  "assets",
  "versions",
  "annotations",
  "comments",
  "shareLinks",
  "reviewers",
  "decisions",
  "events",
  "notifications",
  "reports",
];

function createTable() {
  const rows = new Map();

  /** An undefined value in `filter` matches every row. */
  function list(filter = {}) {
    const conditions = Object.entries(filter).filter(([, value]) => value !== undefined);
    return [...rows.values()].filter((row) =>
      conditions.every(([key, value]) => row[key] === value),
    );
  }

  return {
    list,
    find: (filter) => list(filter)[0],
    remove: (id) => void rows.delete(id),
    get(id) {
      if (!rows.has(id)) throw createNotFoundError();
      return rows.get(id);
    },
    insert(values) {
      const row = { id: randomUUID(), createdAt: new Date().toISOString(), ...values };
      rows.set(row.id, row);
      return row;
    },
  };
}

/** The fake's tables, and the emitter that replaces Socket.IO. */
export function createRecords() {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, createTable()]));
  const emitter = new EventEmitter();
  return {
    ...tables,
    emitter,
    /** Logs and emits an event, and returns its sequence number. */
    recordEvent({ type, projectId, caller, payload }) {
      const { workspaceId } = tables.projects.get(projectId);
      const actor = { actor: caller.name, actorKind: caller.kind, actorId: caller.id };
      const event = tables.events.insert({ type, workspaceId, projectId, payload, ...actor });
      // Like a broadcast after the commit, it follows the handler's other changes.
      void Promise.resolve().then(() => emitter.emit("message", { ...payload, ...event }));
      return tables.events.list().length;
    },
  };
}
