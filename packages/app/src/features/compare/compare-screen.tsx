import type { CompareTarget } from "@cropmark/contract/app-paths";
import Columns2 from "lucide-react-native/icons/columns-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/layout/header";
import { EmptyState } from "@/components/ui/status/empty-state";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { ProofScreen } from "@/features/viewer/proof-screen";
import { useHasSidePanel } from "@/features/viewer/use-has-side-panel";
import type { Proof } from "@/features/viewer/use-proof";
import { CompareBody } from "./compare-body";
import { CompareHeader, type CompareNavigation } from "./compare-header";
import type { CompareMode } from "./state/compare-context";
import { CompareProvider } from "./state/compare-provider";
import { chooseVersions } from "./state/version-choice";

interface CompareScreenProps {
  projectId: string;
  /** Without versions, the first file's current version is compared with its predecessor. */
  target: Partial<CompareTarget>;
  navigation: CompareNavigation;
}

export function CompareScreen({ projectId, ...props }: CompareScreenProps): ReactNode {
  return (
    <ProofScreen
      projectId={projectId}
      versionId={props.target.newerVersionId}
      onBack={props.navigation.goBack}
    >
      {(proof) => <FileComparison {...props} proof={proof} />}
    </ProofScreen>
  );
}

interface FileComparisonProps extends Omit<CompareScreenProps, "projectId"> {
  proof: Proof;
}

function FileComparison({ proof, target, navigation }: FileComparisonProps): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<CompareMode>(useHasSidePanel() ? "sideBySide" : "slider");
  const versionsQuery = useWholeList("listVersions", { params: { id: proof.asset.id } });
  const versions = chooseVersions(proof.versions, {
    first: proof.version,
    secondId: target.olderVersionId,
  });
  if (!versions) {
    return (
      <>
        <Header
          title={t("compare.title")}
          subtitle={proof.asset.title}
          onBack={navigation.goBack}
        />
        <QueryState query={versionsQuery}>
          {() => (
            <EmptyState
              icon={Columns2}
              title={t("compare.oneVersion.title")}
              message={t("compare.oneVersion.message")}
            />
          )}
        </QueryState>
      </>
    );
  }
  return (
    <CompareProvider
      key={versions.older.id + versions.newer.id}
      versions={versions}
      initialPage={target.page}
    >
      <CompareHeader proof={proof} navigation={navigation} mode={mode} onModeChange={setMode} />
      <CompareBody mode={mode} />
    </CompareProvider>
  );
}
