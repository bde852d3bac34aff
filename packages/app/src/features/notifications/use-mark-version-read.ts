import { noop } from "es-toolkit/function";
import { useEffect } from "react";
import { useApi } from "@/data/data-context";
import { useCanMarkRead } from "./use-can-mark-read";

/** Marks the notifications about the version on screen as read, so that they are not mailed. */
export function useMarkVersionRead(versionId: string): void {
  const api = useApi();
  const isEnabled = useCanMarkRead();

  useEffect(() => {
    // After a failure they stay unread until the next visit.
    if (isEnabled) api.call("markVersionRead", { params: { id: versionId } }).catch(noop);
  }, [isEnabled, versionId, api]);
}
