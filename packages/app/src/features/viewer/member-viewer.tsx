import { getComparePath, getProjectPath, getViewerPath } from "@cropmark/contract/app-paths";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { navigateBack } from "@/components/ui/layout/header";
import type { ViewerNavigation } from "./viewer-navigation";
import { ViewerScreen } from "./viewer-screen";

/** The Viewer under `/projects/:projectId/versions/:versionId`. */
export function MemberViewer(): ReactNode {
  const { projectId, versionId, page, annotation } = useLocalSearchParams<{
    projectId: string;
    versionId: string;
    page?: string;
    annotation?: string;
  }>();
  const navigation: ViewerNavigation = {
    setTarget: (target) =>
      router.setParams({
        versionId: target.versionId,
        page: target.page,
        annotation: target.annotationId ?? undefined,
      }),
    openCompare: (target) => router.push(getComparePath(projectId, target)),
    goBack: () => navigateBack(getProjectPath({ projectId })),
    getPath: (target) => getViewerPath(projectId, target),
  };
  const target = { versionId, page: page ? Number(page) : undefined, annotationId: annotation };
  return <ViewerScreen projectId={projectId} target={target} navigation={navigation} />;
}
