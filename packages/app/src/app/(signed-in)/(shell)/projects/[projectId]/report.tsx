import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReportScreen } from "@/shell/team-screens/screens";

export default function ReportRoute(): ReactNode {
  const { projectId, report } = useLocalSearchParams<{ projectId: string; report?: string }>();
  return (
    <ReportScreen
      key={projectId}
      projectId={projectId}
      reportId={report}
      onSelectReport={(id) => router.setParams({ report: id })}
    />
  );
}
