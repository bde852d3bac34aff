import { getReviewPath } from "@cropmark/contract/app-paths";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { navigateBack } from "@/components/ui/layout/header";
import type { CompareNavigation } from "@/features/compare/compare-header";
import { CompareScreen } from "@/features/compare/compare-screen";
import { useGuestSession } from "./guest-sessions";

/** Compare under `/review/:token/compare`. */
export function GuestCompare(): ReactNode {
  const { linkToken, projectId } = useGuestSession();
  const { older, newer } = useLocalSearchParams<{ older?: string; newer?: string }>();
  const navigation: CompareNavigation = {
    setTarget: ({ olderVersionId, newerVersionId }) =>
      router.setParams({ older: olderVersionId, newer: newerVersionId }),
    goBack: () => navigateBack(getReviewPath(linkToken, newer ? { versionId: newer } : undefined)),
  };
  const target = { olderVersionId: older, newerVersionId: newer };
  return <CompareScreen projectId={projectId} target={target} navigation={navigation} />;
}
