import type { Version } from "@cropmark/contract/files/schemas";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Menu } from "@/components/ui/overlays/menu";
import { formatDateTime } from "@/i18n/format";
import type { Proof } from "../use-proof";

interface VersionMenuProps {
  label: string;
  proof: Pick<Proof, "asset" | "versions">;
  value: Version;
  onChange: (version: Version) => void;
}

export function VersionMenu({ label, proof, value, onChange }: VersionMenuProps): ReactNode {
  const { t } = useTranslation();
  const items = proof.versions.map((version) => {
    const isCurrent = version.id === proof.asset.currentVersionId;
    return {
      label: t(`viewer.versions.${isCurrent ? "current" : "name"}`, { number: version.number }),
      description: `${version.uploaderName} · ${formatDateTime(version.createdAt)}`,
      checked: version.id === value.id,
      onSelect: () => onChange(version),
    };
  });
  const shortName = t("viewer.versions.shortName", { number: value.number });
  return (
    <Menu
      label={label}
      items={items}
      placement="bottom-start"
      renderTrigger={(props) => (
        <Button
          {...props}
          variant="ghost"
          label={shortName}
          aria-label={`${label}: ${shortName}`}
          trailingIcon={ChevronDown}
        />
      )}
    />
  );
}
