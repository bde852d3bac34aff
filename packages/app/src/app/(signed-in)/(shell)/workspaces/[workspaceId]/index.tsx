import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BoardScreen } from "@/shell/team-screens/screens";

export default function BoardRoute(): ReactNode {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  return <BoardScreen key={workspaceId} workspaceId={workspaceId} />;
}
