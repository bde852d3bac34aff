import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "./chip";

const STATUS_TONES = {
  active: "info",
  changes_requested: "warning",
  approved: "success",
  archived: "neutral",
} as const;

interface StatusChipProps {
  status: keyof typeof STATUS_TONES;
  /** Replaces the status's own wording. */
  label?: string;
}

export function StatusChip({ status, label }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={label ?? t(`common.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === "approved" ? Check : undefined}
    />
  );
}
