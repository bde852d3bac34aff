import type { Version } from "@cropmark/contract/files/schemas";
import Columns2 from "lucide-react-native/icons/columns-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useReview } from "../review/review-context";
import { useHasSidePanel } from "../use-has-side-panel";
import { OpenFeedback } from "./open-feedback";
import { VersionMenu } from "./version-menu";

/** The version switcher and the Compare button. */
export function VersionControls({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation, pageNumber } = useReview();
  return (
    <View style={styles.controls}>
      <VersionMenu
        label={t("viewer.versions.title")}
        proof={proof}
        value={proof.version}
        onChange={({ id }) => navigation.setTarget({ versionId: id, page: pageNumber })}
      />
      <CompareButton isCompact={isCompact} />
    </View>
  );
}

function CompareButton({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSidePanel = useHasSidePanel();
  const { proof, navigation, pageNumber } = useReview();
  const { asset, version, versions } = proof;
  const isCurrent = version.id === asset.currentVersionId;
  const olderVersions = versions.filter((other) => other.number < version.number);
  // The current version is compared with its predecessor, and any other with the current one.
  const defaultOlder = isCurrent ? olderVersions[0] : version;
  if (!defaultOlder) return null;

  function openCompare(older: Version): void {
    navigation.openCompare({
      olderVersionId: older.id,
      newerVersionId: asset.currentVersionId,
      page: pageNumber,
    });
  }

  function renderButtonWithCount(older: Version, count: number): ReactNode {
    return (
      <Touchable onPress={() => openCompare(older)} style={styles.button}>
        <Icon icon={Columns2} color="default" />
        <View>
          <Text variant="label" numberOfLines={1}>
            {t("compare.title")}
          </Text>
          <Text variant="caption" color="accent" numberOfLines={1}>
            {t("viewer.notices.openFeedbackShort", { count, number: older.number })}
          </Text>
        </View>
      </Touchable>
    );
  }

  const PlainButton = isCompact ? IconButton : Button;
  const plainButton = (
    <PlainButton
      variant="ghost"
      icon={Columns2}
      label={t("compare.title")}
      onPress={() => openCompare(defaultOlder)}
    />
  );
  if (hasSidePanel || !isCurrent) return plainButton;
  return (
    <OpenFeedback versions={olderVersions} fallback={plainButton}>
      {renderButtonWithCount}
    </OpenFeedback>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { flexDirection: "row", alignItems: "center" },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
}));
