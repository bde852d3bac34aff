import { getReviewPath } from "@cropmark/contract/app-paths";
import type { ReactNode } from "react";
import { navigateBack } from "@/components/ui/layout/header";
import { CompareScreen } from "@/features/compare/compare-screen";
import { useCompareRoute } from "@/features/compare/use-compare-route";
import { useGuestSession } from "./guest-sessions";

/** Compare under `/review/:token/compare`. */
export function GuestCompare(): ReactNode {
  const { linkToken, projectId } = useGuestSession();
  const { target, setTarget } = useCompareRoute();
  const versionId = target.newerVersionId;
  const backPath = getReviewPath(linkToken, versionId ? { versionId } : undefined);
  const navigation = { setTarget, goBack: () => navigateBack(backPath) };
  return <CompareScreen projectId={projectId} target={target} navigation={navigation} />;
}
