import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { navigateBack } from "@/components/ui/layout/header";
import type { CompareNavigation } from "./compare-header";
import { CompareScreen } from "./compare-screen";

/** Compare under `/projects/:projectId/compare`. */
export function MemberCompare(): ReactNode {
  const { projectId, older, newer } = useLocalSearchParams<{
    projectId: string;
    older?: string;
    newer?: string;
  }>();
  const backPath = newer
    ? getViewerPath(projectId, { versionId: newer })
    : getProjectPath({ projectId });
  const navigation: CompareNavigation = {
    setTarget: ({ olderVersionId, newerVersionId }) =>
      router.setParams({ older: olderVersionId, newer: newerVersionId }),
    goBack: () => navigateBack(backPath),
  };
  const target = { olderVersionId: older, newerVersionId: newer };
  return <CompareScreen projectId={projectId} target={target} navigation={navigation} />;
}
