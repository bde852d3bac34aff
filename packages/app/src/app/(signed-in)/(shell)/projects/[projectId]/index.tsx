import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProjectScreen } from "@/features/projects/screen/project-screen";
import { parseProjectTab } from "@/features/projects/screen/project-tabs";

export default function ProjectRoute(): ReactNode {
  const { projectId, tab, comment } = useLocalSearchParams<{
    projectId: string;
    tab?: string;
    comment?: string;
  }>();
  return (
    <ProjectScreen
      key={projectId}
      projectId={projectId}
      tab={parseProjectTab(tab)}
      commentId={comment}
    />
  );
}
