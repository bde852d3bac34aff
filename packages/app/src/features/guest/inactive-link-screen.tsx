import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/data/queries";
import { describeSender } from "./describe-sender";
import { NoticeScreen } from "./notice-screen";

export function InactiveLinkScreen({ linkToken }: { linkToken: string }): ReactNode {
  const { t } = useTranslation();
  const { data: link, isPending } = useApiQuery(
    "getReviewLink",
    { params: { token: linkToken } },
    { staleTime: Infinity, retryOnMount: false },
  );
  const advice = link
    ? t("guest.inactive.askSender", { sender: describeSender(link) })
    : t("guest.inactive.askUnknown");
  return (
    <NoticeScreen
      icon={Unlink}
      title={t("guest.inactive.title")}
      message={isPending ? undefined : advice}
    />
  );
}
