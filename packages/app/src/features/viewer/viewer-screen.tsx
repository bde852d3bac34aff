import type { ViewerTarget } from "@cropmark/contract/app-paths";
import type { ReactNode } from "react";
import type { MenuItem } from "@/components/ui/overlays/menu";
import { ProofScreen } from "./proof-screen";
import { ReviewProvider } from "./review/review-provider";
import { ViewerLayout } from "./viewer-layout";
import type { ViewerNavigation } from "./viewer-navigation";

interface ViewerScreenProps {
  projectId: string;
  /** Without a `versionId`, the first file's current version opens. */
  target: Partial<ViewerTarget>;
  navigation: ViewerNavigation;
  /** Appended to the header's menu. */
  menuItems?: readonly MenuItem[];
}

export function ViewerScreen(props: ViewerScreenProps): ReactNode {
  const { projectId, target, navigation, menuItems } = props;
  return (
    <ProofScreen projectId={projectId} versionId={target.versionId} onBack={navigation.goBack}>
      {(proof) => (
        <ReviewProvider
          key={proof.version.id}
          proof={proof}
          target={target}
          navigation={navigation}
        >
          <ViewerLayout menuItems={menuItems} />
        </ReviewProvider>
      )}
    </ProofScreen>
  );
}
