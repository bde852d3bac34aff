import { type Asset, assetInputSchema } from "@cropmark/contract/files/schemas";
import Download from "lucide-react-native/icons/download";
import EyeOff from "lucide-react-native/icons/eye-off";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import type { PickedFile } from "@/device/files/file-picker";
import { UnreadBadge } from "@/features/projects/indicators/unread-badge";
import { useUnreadCounts } from "@/features/projects/use-unread-counts";
import { downloadVersion } from "./download-version";
import { UploadButton } from "./uploads/upload-button";
import { useWithdrawFile } from "./use-withdraw-file";
import { VersionHistorySheet } from "./version-history-sheet";

interface FileActionsProps {
  asset: Asset;
  isReadOnly: boolean;
  onUploadVersion: (files: PickedFile[]) => void;
}

export function FileActions({ asset, isReadOnly, onUploadVersion }: FileActionsProps): ReactNode {
  const { t } = useTranslation();
  const historySheet = useSheet();
  const renameSheet = useSheet();
  const { countForEarlierVersions } = useUnreadCounts(asset.projectId);
  const withdrawFile = useWithdrawFile(asset);
  const { mutateAsync: renameAsset } = useApiMutation("renameAsset", {
    invalidates: [getRouteKey("listAssets", asset.projectId)],
  });

  const items: MenuItem[] = [
    {
      label: t("common.download"),
      icon: Download,
      onSelect: () => downloadVersion(asset.currentVersion),
    },
    { label: t("common.rename"), icon: Pencil, disabled: isReadOnly, onSelect: renameSheet.show },
    {
      label: t("files.withdraw.action"),
      icon: EyeOff,
      destructive: true,
      startsGroup: true,
      disabled: isReadOnly,
      onSelect: withdrawFile,
    },
  ];

  return (
    <View style={styles.bar}>
      <View style={styles.history}>
        <Button
          variant="ghost"
          icon={Layers}
          label={t("files.history.open")}
          aria-label={t("files.history.openFor", { name: asset.title })}
          onPress={historySheet.show}
        />
        <UnreadBadge count={countForEarlierVersions(asset)} />
      </View>
      {!isReadOnly && (
        <UploadButton
          variant="ghost"
          icon={Upload}
          label={t("files.newVersion")}
          aria-label={t("files.newVersionOf", { name: asset.title })}
          onPick={onUploadVersion}
        />
      )}
      <Menu label={t("files.menu", { name: asset.title })} items={items} />
      <VersionHistorySheet {...historySheet.state} asset={asset} />
      <NameSheet
        key={renameSheet.key}
        {...renameSheet.state}
        title={t("files.rename.title")}
        label={t("files.rename.name")}
        hint={t("files.rename.hint")}
        schema={assetInputSchema.shape.title}
        initialName={asset.title}
        onSubmit={(title) => renameAsset({ params: { id: asset.id }, body: { title } })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: { xs: 0, md: theme.spacing[1] },
    paddingHorizontal: theme.spacing[1],
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  history: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
}));
