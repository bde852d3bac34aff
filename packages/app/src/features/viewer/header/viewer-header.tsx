import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/layout/header";
import { Logo } from "@/components/ui/logo";
import type { MenuItem } from "@/components/ui/overlays/menu";
import { DecisionButton } from "@/features/approvals/decision-button";
import { isDrawn } from "@/features/canvas/marks/canvas-mark";
import { useLayoutSize } from "@/styles/use-layout-size";
import { PageControls } from "../pages/page-controls";
import { HeaderRow } from "../panels";
import { useReview } from "../review/review-context";
import { useHasSidePanel } from "../use-has-side-panel";
import { FileSwitcher } from "./file-switcher";
import { VersionControls } from "./version-controls";
import { ViewerMenu } from "./viewer-menu";

/** One row, and on a phone a second one when there are several files, versions or pages. */
export function ViewerHeader({ menuItems }: { menuItems?: readonly MenuItem[] }): ReactNode {
  const { proof, navigation, draft } = useReview();
  const { project, assets, asset, version } = proof;
  const hasSidePanel = useHasSidePanel();
  const layoutSize = useLayoutSize();
  const hasPageControls = assets.length > 1 || version.pageCount > 1;
  const hasSecondRow = !hasSidePanel && (hasPageControls || asset.currentVersion.number > 1);
  const isCompact = layoutSize === "phone" || (layoutSize === "tablet" && hasPageControls);

  const actions = (
    <>
      {hasSidePanel && <PageControls />}
      {hasSidePanel && version.renderState === "ready" && <PanelToggle />}
      <ViewerMenu extraItems={menuItems} />
      <DecisionButton
        project={project}
        asset={asset}
        version={version}
        hasUnpostedComment={draft !== null}
        onOpenVersion={(versionId) => navigation.setTarget({ versionId })}
      />
    </>
  );
  return (
    <>
      <Header
        title={asset.title}
        subtitle={project.name}
        titleContent={assets.length > 1 ? <FileSwitcher /> : undefined}
        onBack={navigation.goBack}
        leading={!navigation.goBack && <Logo size={24} />}
        accessory={hasSidePanel && <VersionControls isCompact={isCompact} />}
        actions={actions}
      />
      {hasSecondRow && (
        <HeaderRow>
          <VersionControls isCompact={false} />
          <PageControls />
        </HeaderRow>
      )}
    </>
  );
}

function PanelToggle(): ReactNode {
  const { t } = useTranslation();
  const { annotations, annotationsQuery, selected, selectAnnotation, isListOpen, setIsListOpen } =
    useReview();
  const count = annotations.filter(isDrawn).length;
  const isExpanded = isListOpen || selected !== undefined;

  function togglePanel(): void {
    setIsListOpen(!isExpanded);
    if (selected) selectAnnotation(undefined);
  }

  return (
    <Button
      variant="ghost"
      icon={MessageSquare}
      label={annotationsQuery.data || count > 0 ? String(count) : "–"}
      aria-label={t("viewer.list.toggle", { total: count })}
      aria-expanded={isExpanded}
      onPress={togglePanel}
    />
  );
}
