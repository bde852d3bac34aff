import type { PageAddress } from "../readers/reader.ts";

export interface PageCopy extends PageAddress {
  /** Each copy of a page is opened in a process of its own. */
  copyIndex?: number;
}

export interface SlotState {
  isBusy: boolean;
  /** The page of its current or last task. Undefined until its process has started. */
  page?: PageCopy;
  usedAt: number;
}

/**
 * Chooses the process for a task on `page`, or undefined when the task must wait.
 *
 * A page stays with the process that has it open, because parsing a page costs far more than a
 * tile. One file never occupies every process, so a long document cannot delay another upload.
 */
export function selectSlot<Slot extends SlotState>(
  slots: Slot[],
  page: PageCopy,
): Slot | undefined {
  const fileSlots = slots.filter((slot) => slot.page?.filePath === page.filePath);
  const busyCount = fileSlots.filter((slot) => slot.isBusy).length;
  if (busyCount >= Math.max(slots.length - 1, 1)) return undefined;

  const pageSlot = fileSlots.find(
    (slot) => slot.page?.pageNumber === page.pageNumber && slot.page.copyIndex === page.copyIndex,
  );
  if (pageSlot) return pageSlot.isBusy ? undefined : pageSlot;

  const idleSlots = slots.filter((slot) => !slot.isBusy).toSorted((a, b) => a.usedAt - b.usedAt);
  return idleSlots.find((slot) => slot.page !== undefined) ?? idleSlots[0];
}
