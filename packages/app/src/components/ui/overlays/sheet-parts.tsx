import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { selectByDensity } from "@/styles/tokens";
import { IconButton } from "../icon-button";
import { Text } from "../text";

/** What Sheet passes to either of its frames, Dialog and BottomSheetFrame. */
export interface SheetFrameProps {
  open: boolean;
  label: string;
  onDismiss: () => void;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="heading" headingLevel={2} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon={X} label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: theme.spacing[2],
    paddingTop: { xs: 0, md: theme.spacing[4] },
    paddingBottom: theme.spacing[1],
    paddingLeft: { xs: theme.spacing[4], md: theme.spacing[6] },
    paddingRight: { xs: theme.spacing[1], md: theme.spacing[4] },
  },
  // Centres the title's first line on the close button, however many lines follow.
  titles: { flex: 1, paddingTop: selectByDensity(11, 5) },
}));
