import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewProjectScreen } from "@/shell/team-screens/screens";

export default function NewProjectRoute(): ReactNode {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  return <NewProjectScreen workspaceId={workspaceId} />;
}
