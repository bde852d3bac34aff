import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { parseProjectTab } from "@/features/projects/screen/project-tabs";
import { ProjectScreen } from "@/shell/team-screens/screens";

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
