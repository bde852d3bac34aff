import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { EmptyState } from "@/components/ui/status/empty-state";
import { hasErrorCode } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { type Proof, useProof } from "./use-proof";

interface ProofScreenProps {
  projectId: string;
  versionId: string | undefined;
  onBack: (() => void) | undefined;
  /** Draws its own header. */
  children: (proof: Proof) => ReactNode;
}

/** The frame of the Viewer and of Compare, with their loading, error and empty states. */
export function ProofScreen(props: ProofScreenProps): ReactNode {
  const { projectId, versionId, onBack, children } = props;
  const { t } = useTranslation();
  const query = useProof(projectId, versionId);
  const project = useApiQuery("getProject", { params: { id: projectId } });
  if (query.data && !hasErrorCode(query.error, "not_found")) {
    return <Screen>{children(query.data)}</Screen>;
  }
  return (
    <Screen>
      <Header
        title={project.isSuccess ? project.data.name : t("viewer.title")}
        onBack={onBack}
        leading={!onBack && <Logo size={24} />}
      />
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={FileQuestionMark}
            title={t("viewer.noFile.title")}
            message={t("viewer.noFile.message")}
          />
        )}
      </QueryState>
    </Screen>
  );
}
