import type { Version } from "@cropmark/contract/files/schemas";
import Archive from "lucide-react-native/icons/archive";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { useReview } from "../review/review-context";
import { useHasSidePanel } from "../use-has-side-panel";
import { OpenFeedback } from "./open-feedback";

/** Below this height, as above a keyboard, only warnings show, and none beside an open comment. */
const MIN_HEIGHT_FOR_NOTICES = 520;

export function ViewerNotices(): ReactNode {
  const { t } = useTranslation();
  const { proof, pageQuery, annotationsQuery, isListOpen, draft, selected } = useReview();
  const { project, asset, version, versions } = proof;
  const [isFeedbackDismissed, setIsFeedbackDismissed] = useState(false);
  const hasSidePanel = useHasSidePanel();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isShort = useWindowDimensions().height - keyboardHeight < MIN_HEIGHT_FOR_NOTICES;
  if (isShort && (draft || selected)) return null;

  function renderVersionNotice(): ReactNode {
    if (asset.withdrawnAt) return <Banner fullBleed message={t("viewer.notices.withdrawn")} />;
    if (version.id !== asset.currentVersionId) return <OldVersionNotice />;
    if (project.status === "archived") {
      return <Banner fullBleed icon={Archive} message={t("viewer.notices.archived")} />;
    }
    // A phone has no height to spare, so its Compare button carries this notice.
    if (!hasSidePanel) return null;
    if (isFeedbackDismissed || isShort || version.renderState !== "ready") return null;
    return (
      <OpenFeedback versions={versions.filter((other) => other.number < version.number)}>
        {(older, count) => (
          <OpenFeedbackBanner
            older={older}
            count={count}
            onDismiss={() => setIsFeedbackDismissed(true)}
          />
        )}
      </OpenFeedback>
    );
  }

  return (
    <>
      {renderVersionNotice()}
      {annotationsQuery.isLoadingError && !isListOpen && (
        <Banner
          fullBleed
          tone="danger"
          message={t("viewer.notices.commentsFailed")}
          action={
            <Button
              variant="link"
              label={t("common.retry")}
              onPress={() => annotationsQuery.refetch()}
            />
          }
        />
      )}
      {pageQuery.data?.pressView === "unavailable" && (
        <Banner fullBleed tone="warning" message={t("viewer.notices.overprint")} />
      )}
    </>
  );
}

function OldVersionNotice(): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation, pageNumber } = useReview();
  const current = proof.asset.currentVersion;
  return (
    <Banner
      fullBleed
      tone="warning"
      message={t("viewer.notices.oldVersion")}
      action={
        <Button
          variant="link"
          label={t("viewer.notices.openCurrent", { number: current.number })}
          onPress={() => navigation.setTarget({ versionId: current.id, page: pageNumber })}
        />
      }
    />
  );
}

interface OpenFeedbackBannerProps {
  older: Version;
  count: number;
  onDismiss: () => void;
}

function OpenFeedbackBanner({ older, count, onDismiss }: OpenFeedbackBannerProps): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation } = useReview();
  const target = { olderVersionId: older.id, newerVersionId: proof.version.id };
  return (
    <Banner
      fullBleed
      tone="info"
      icon={ListChecks}
      message={t("viewer.notices.openFeedback", { count, number: older.number })}
      action={
        <Button
          variant="link"
          label={t("viewer.notices.checkFeedback")}
          onPress={() => navigation.openCompare(target)}
        />
      }
      onDismiss={onDismiss}
    />
  );
}
