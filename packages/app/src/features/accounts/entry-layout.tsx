import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { ServerAddressLink } from "@/features/server-address/server-address-link";
import { useLayoutSize } from "@/styles/use-layout-size";
import { ProofIllustration } from "./proof-illustration";

interface EntryLayoutProps {
  title: string;
  description?: string;
  /** Shows the illustration in a narrow window too. */
  illustrated?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before a session: signing in and joining a workspace. */
export function EntryLayout({
  title,
  description,
  illustrated,
  children,
}: EntryLayoutProps): ReactNode {
  const isDesktop = useLayoutSize() === "desktop";
  return (
    <Screen documentTitle={title} style={styles.screen}>
      <View style={styles.pane}>
        <ScreenContent centered maxWidth={408}>
          <Logo withName />
          {illustrated && !isDesktop && <ProofIllustration />}
          <View style={styles.titles}>
            <Text variant="display" headingLevel={1}>
              {title}
            </Text>
            {description ? <Text color="muted">{description}</Text> : null}
          </View>
          <View style={styles.content}>{children}</View>
          <ServerAddressLink />
        </ScreenContent>
      </View>
      {isDesktop && <ProofIllustration />}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flexDirection: "row" },
  pane: { flex: 1 },
  titles: { gap: theme.spacing[1.5], marginTop: theme.spacing[2] },
  content: { gap: theme.spacing[4] },
}));
