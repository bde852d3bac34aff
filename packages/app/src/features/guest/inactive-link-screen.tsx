import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { EmptyState } from "@/components/ui/status/empty-state";
import { useApiQuery } from "@/data/queries";
import { describeSender } from "./describe-sender";

export function InactiveLinkScreen({ linkToken }: { linkToken: string }): ReactNode {
  const { t } = useTranslation();
  // Fetching again would clear the 404 for which LinkGate has mounted this screen.
  const { data: link, isPending } = useApiQuery(
    "getReviewLink",
    { params: { token: linkToken } },
    { staleTime: Infinity, retryOnMount: false },
  );
  const title = t("guest.inactive.title");
  const advice = link
    ? t("guest.inactive.askSender", { sender: describeSender(link) })
    : t("guest.inactive.askUnknown");

  return (
    <Screen documentTitle={title}>
      <ScreenContent centered>
        <EmptyState icon={Unlink} title={title} message={isPending ? undefined : advice} />
        <View style={styles.logo}>
          <Logo size={20} withName />
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: "center" } });
