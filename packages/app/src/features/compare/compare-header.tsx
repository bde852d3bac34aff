import type { CompareTarget } from "@cropmark/contract/app-paths";
import type { Version } from "@cropmark/contract/files/schemas";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Columns2 from "lucide-react-native/icons/columns-2";
import SeparatorVertical from "lucide-react-native/icons/separator-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Header } from "@/components/ui/layout/header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { VersionMenu } from "@/features/viewer/header/version-menu";
import { HeaderRow } from "@/features/viewer/panels";
import { useHasSidePanel } from "@/features/viewer/use-has-side-panel";
import type { Proof } from "@/features/viewer/use-proof";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { useLayoutSize } from "@/styles/use-layout-size";
import { PairControls } from "./pages/pair-controls";
import { type CompareMode, useCompare } from "./state/compare-context";
import { chooseVersions } from "./state/version-choice";

/** Supplied by the route, because members and guests reach Compare under different paths. */
export interface CompareNavigation {
  setTarget: (target: CompareTarget) => void;
  goBack: () => void;
}

interface CompareHeaderProps {
  proof: Proof;
  navigation: CompareNavigation;
  mode: CompareMode;
  onModeChange: (mode: CompareMode) => void;
}

export function CompareHeader(props: CompareHeaderProps): ReactNode {
  const { proof, navigation, mode, onModeChange } = props;
  const { t } = useTranslation();
  const { older, newer } = useCompare().versions;
  const hasSidePanel = useHasSidePanel();
  const isDesktop = useLayoutSize() === "desktop";
  useShortcuts(t("compare.title"), [
    {
      keys: "m",
      description: t("compare.mode.switch"),
      run: () => onModeChange(mode === "slider" ? "sideBySide" : "slider"),
    },
  ]);

  function changeVersions(chosen: Version, kept: Version): void {
    const next = chooseVersions(proof.versions, { first: chosen, secondId: kept.id });
    if (next)
      navigation.setTarget({ olderVersionId: next.older.id, newerVersionId: next.newer.id });
  }

  const versionMenus = (
    <View style={styles.versions}>
      <VersionMenu
        label={t("compare.olderVersion")}
        proof={proof}
        value={older}
        onChange={(version) => changeVersions(version, newer)}
      />
      <Icon icon={ArrowRight} size={14} />
      <VersionMenu
        label={t("compare.newerVersion")}
        proof={proof}
        value={newer}
        onChange={(version) => changeVersions(version, older)}
      />
    </View>
  );
  const actions = (
    <>
      {hasSidePanel && <PairControls />}
      <SegmentedControl<CompareMode>
        label={t("compare.mode.title")}
        iconsOnly={!isDesktop}
        options={[
          { value: "sideBySide", label: t("compare.mode.sideBySide"), icon: Columns2 },
          { value: "slider", label: t("compare.mode.slider"), icon: SeparatorVertical },
        ]}
        value={mode}
        onChange={onModeChange}
      />
    </>
  );
  return (
    <>
      <Header
        title={t("compare.title")}
        subtitle={proof.asset.title}
        onBack={navigation.goBack}
        accessory={hasSidePanel && versionMenus}
        actions={actions}
      />
      {!hasSidePanel && (
        <HeaderRow>
          {versionMenus}
          <PairControls />
        </HeaderRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ versions: { flexDirection: "row", alignItems: "center" } });
