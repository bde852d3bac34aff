import { type Href, router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useDocumentTitle } from "@/device/display/document-title";
import { IconButton } from "../icon-button";
import { Text } from "../text";

export interface HeaderProps {
  /** The screen's heading and the browser tab's title. */
  title: string;
  subtitle?: string;
  /** Shows a back button, which opens this path when there is no previous screen. */
  backHref?: Href;
  /** Shows a back button with custom behaviour. */
  onBack?: () => void;
  /** Content before the title, such as a logo. */
  leading?: ReactNode;
  /** Content directly after the title, such as a status chip. */
  accessory?: ReactNode;
  actions?: ReactNode;
  /** Replaces the visible title and subtitle. */
  titleContent?: ReactNode;
}

/** Returns to the previous screen, or opens `fallbackHref` after a deep link or a reload. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function Header({
  title,
  subtitle,
  backHref,
  onBack,
  leading,
  accessory,
  actions,
  titleContent,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useDocumentTitle(title);
  const handleBack = onBack ?? (backHref ? () => navigateBack(backHref) : undefined);
  return (
    <View style={styles.header(insets.top)}>
      <View style={[styles.bar, !handleBack && styles.withoutBack]}>
        {handleBack && (
          <IconButton icon={ArrowLeft} label={t("common.back")} onPress={handleBack} />
        )}
        <View style={styles.summary}>
          {leading}
          <View style={styles.titles}>
            {titleContent ?? <Titles title={title} subtitle={subtitle} />}
          </View>
          {accessory}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

function Titles({ title, subtitle }: Pick<HeaderProps, "title" | "subtitle">): ReactNode {
  return (
    <>
      <Text variant="heading" headingLevel={1} numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (paddingTop: number) => ({
    paddingTop,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  }),
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[1],
    minHeight: theme.sizes.header,
    paddingLeft: theme.spacing[2],
    paddingRight: { xs: theme.spacing[2], md: theme.spacing[4] },
  },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: theme.spacing[2] },
  withoutBack: { paddingLeft: theme.spacing[4], paddingRight: { xs: theme.spacing[4] } },
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: { xs: theme.spacing[0.5], md: theme.spacing[2] },
    marginLeft: theme.spacing[1],
  },
}));
