import { useEffect, useEffectEvent } from "react";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";

/** The call waits for the finished PDF, which takes longer than other calls for a large project. */
const REPORT_TIMEOUT_MS = 5 * 60_000;

export interface ReportSelection {
  projectId: string;
  reportId: string | undefined;
  onSelectReport: (reportId: string) => void;
}

interface ReportGeneration {
  isPending: boolean;
  error: Error | null;
  generateReport: (options: { includeInternal: boolean }) => void;
  retryGeneration: () => void;
  clearError: () => void;
}

/** Makes reports, starting with a client-safe one when the screen opens without a report. */
export function useReportGeneration({
  projectId,
  reportId,
  onSelectReport,
}: ReportSelection): ReportGeneration {
  const { mutate, reset, variables, isPending, error } = useApiMutation("createReport", {
    timeoutMs: REPORT_TIMEOUT_MS,
    invalidates: [getRouteKey("listReports", projectId)],
  });

  function generateReport({ includeInternal }: { includeInternal: boolean }): void {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    // Passed here, the callback is dropped when the user has left the screen.
    mutate(
      { params: { id: projectId }, body: { includeInternal, timeZone } },
      { onSuccess: ({ id }) => onSelectReport(id) },
    );
  }

  const generateFirstReport = useEffectEvent(() => {
    if (!reportId) generateReport({ includeInternal: false });
  });
  useEffect(() => generateFirstReport(), []);

  return {
    isPending,
    error,
    generateReport,
    retryGeneration: () =>
      generateReport({ includeInternal: variables?.body?.includeInternal ?? false }),
    clearError: reset,
  };
}
