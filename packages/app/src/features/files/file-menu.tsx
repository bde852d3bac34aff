import { type Asset, assetInputSchema } from "@cropmark/contract/files/schemas";
import Download from "lucide-react-native/icons/download";
import EyeOff from "lucide-react-native/icons/eye-off";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { downloadVersion } from "./download-version";
import { useWithdrawFile } from "./use-withdraw-file";
import { VersionHistorySheet } from "./version-history-sheet";

export function FileMenu({ asset, isReadOnly }: { asset: Asset; isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const historySheet = useSheet();
  const renameSheet = useSheet();
  const withdrawFile = useWithdrawFile(asset);
  const { mutateAsync: renameAsset } = useApiMutation("renameAsset", {
    invalidates: [getRouteKey("listAssets", asset.projectId)],
  });

  const items: MenuItem[] = [
    { label: t("files.history.title"), icon: Layers, onSelect: historySheet.show },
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
    <>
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
    </>
  );
}
