import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { copyText } from "@/device/clipboard";

export const MONOSPACE_FONT = Platform.select({
  ios: "Menlo",
  web: "ui-monospace, Menlo, Consolas, monospace",
  default: "monospace",
});

interface CodeBlockProps {
  label: string;
  text: string;
  copyable?: boolean;
}

export function CodeBlock({ label, text, copyable = true }: CodeBlockProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.block}>
      <Text variant="caption" selectable style={styles.code}>
        {text}
      </Text>
      {copyable && (
        <IconButton
          icon={Copy}
          label={t("integrations.copy", { label })}
          onPress={() => copyText(text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: theme.spacing[1],
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceSunken,
  },
  code: {
    flex: 1,
    minWidth: 0,
    padding: theme.spacing[3],
    fontFamily: MONOSPACE_FONT,
    lineHeight: 18,
  },
}));
