import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Menu } from "@/components/ui/overlays/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { Thumbnail } from "@/features/files/thumbnail";
import { useReview } from "../review/review-context";
import { shortenFileName } from "./shorten-file-name";

/** The header's title in a project with several files. */
export function FileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation } = useReview();
  const { asset, assets } = proof;
  const items = assets.map((other) => ({
    key: other.id,
    label: shortenFileName(other.title),
    leading: <Thumbnail url={other.currentVersion.thumbnailUrl} size={40} />,
    description: t("viewer.files.description", {
      number: other.currentVersion.number,
      status: t(
        other.status === "active" ? "viewer.files.undecided" : `common.status.${other.status}`,
      ),
    }),
    checked: other === asset,
    onSelect: () => navigation.setTarget({ versionId: other.currentVersionId }),
  }));
  return (
    <Menu
      label={t("viewer.files.title")}
      items={items}
      placement="bottom-start"
      renderTrigger={(props) => (
        <Touchable {...props} style={styles.trigger}>
          <Text variant="heading" headingLevel={1} numberOfLines={1}>
            {asset.title}
          </Text>
          <View style={styles.position}>
            <Text variant="caption" color="accent" weight="medium" numberOfLines={1}>
              {t("viewer.files.position", {
                number: assets.indexOf(asset) + 1,
                total: assets.length,
              })}
            </Text>
            <Icon icon={ChevronDown} size={14} color="accent" />
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: {
    justifyContent: "center",
    minHeight: theme.sizes.touchTarget,
    marginLeft: -theme.spacing[1],
    paddingHorizontal: theme.spacing[1],
    borderRadius: theme.radius.md,
  },
  position: { flexDirection: "row", alignItems: "center", gap: theme.spacing[0.5] },
}));
