import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { EmptyState } from "@/components/ui/status/empty-state";

interface NoticeScreenProps {
  icon: LucideIcon;
  title: string;
  message: string | undefined;
}

/** What a guest sees in place of a proof. */
export function NoticeScreen(notice: NoticeScreenProps): ReactNode {
  return (
    <Screen documentTitle={notice.title}>
      <ScreenContent centered>
        <EmptyState {...notice} />
        <View style={styles.logo}>
          <Logo size={20} withName />
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: "center" } });
