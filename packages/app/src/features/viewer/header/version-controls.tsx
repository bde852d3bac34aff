import Columns2 from "lucide-react-native/icons/columns-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useReview } from "../review/review-context";
import { VersionMenu } from "./version-menu";

/** The version switcher and the Compare button. */
export function VersionControls({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation, pageNumber } = useReview();
  const { asset, version, versions } = proof;
  // The current version is compared with its predecessor, and any other with the current one.
  const older =
    version.id === asset.currentVersionId
      ? versions.find((other) => other.number < version.number)
      : version;
  const CompareButton = isCompact ? IconButton : Button;
  return (
    <View style={styles.controls}>
      <VersionMenu
        label={t("viewer.versions.title")}
        proof={proof}
        value={version}
        onChange={({ id }) => navigation.setTarget({ versionId: id, page: pageNumber })}
      />
      {older && (
        <CompareButton
          variant="ghost"
          icon={Columns2}
          label={t("compare.title")}
          onPress={() =>
            navigation.openCompare({
              olderVersionId: older.id,
              newerVersionId: asset.currentVersionId,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: "row", alignItems: "center" } });
