import { comparePages } from "../differences/compare-pages.ts";
import { joinBands, renderBand, renderOrSplitPreview } from "../images/preview-bands.ts";
import { renderTile } from "../images/render-tile.ts";
import type { RenderErrorCode } from "../render-error.ts";

/**
 * What a child process can run. A task's input extends PageAddress, which routes it to the process
 * that has that page open. Input and output cross the process boundary by structured clone.
 */
const tasks = { renderOrSplitPreview, renderBand, joinBands, renderTile, comparePages };

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskRequest<Name extends TaskName = TaskName> {
  name: Name;
  input: TaskInput<Name>;
}

export type TaskResult<Name extends TaskName = TaskName> =
  | { status: "done"; output: TaskOutput<Name> }
  | { status: "file_error"; code: RenderErrorCode; message: string }
  | { status: "system_error"; message: string };

export interface TaskReply<Name extends TaskName = TaskName> {
  result: TaskResult<Name>;
  residentBytes: number;
}

type TaskTable = { [Name in TaskName]: (input: TaskInput<Name>) => Promise<TaskOutput<Name>> };

export function executeTask<Name extends TaskName>(
  request: TaskRequest<Name>,
): Promise<TaskOutput<Name>> {
  const taskTable: TaskTable = tasks;
  return taskTable[request.name](request.input);
}
