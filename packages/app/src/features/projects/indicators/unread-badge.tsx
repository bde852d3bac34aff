import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/status/badge";

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge count={count} label={t("projects.unread", { count })} />;
}
