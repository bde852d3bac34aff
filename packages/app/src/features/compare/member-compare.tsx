import { getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { navigateBack } from "@/components/ui/layout/header";
import { CompareScreen } from "./compare-screen";
import { useCompareRoute } from "./use-compare-route";

/** Compare under `/projects/:projectId/compare`. */
export function MemberCompare(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { target, setTarget } = useCompareRoute();
  const versionId = target.newerVersionId;
  const backPath = versionId
    ? getViewerPath(projectId, { versionId })
    : getProjectPath({ projectId });
  const navigation = { setTarget, goBack: () => navigateBack(backPath) };
  return <CompareScreen projectId={projectId} target={target} navigation={navigation} />;
}
