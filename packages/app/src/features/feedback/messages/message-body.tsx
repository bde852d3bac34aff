import type { Message } from "@cropmark/contract/feedback/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { type BodySegment, splitBody } from "./split-body";

interface MessageBodyProps {
  message: Message;
  /** Makes a truncated preview with no links, for use inside a pressable row. */
  numberOfLines?: number;
}

export function MessageBody({ message, numberOfLines }: MessageBodyProps): ReactNode {
  const { t } = useTranslation();
  const isPreview = numberOfLines !== undefined;
  if (message.deletedAt) {
    return (
      <Text color="muted" style={styles.trace}>
        {t("feedback.deleted")}
      </Text>
    );
  }

  function renderSegment({ kind, start, end }: BodySegment): ReactNode {
    const text = message.body.slice(start, end);
    if (kind === "mention") {
      return (
        <Text key={start} color="accent" weight="medium">
          {text}
        </Text>
      );
    }
    if (kind === "text" || isPreview) return text;
    return (
      <Text key={start} role="link" onPress={() => Linking.openURL(text)} style={styles.link}>
        {text}
      </Text>
    );
  }

  return (
    <Text selectable={!isPreview} numberOfLines={numberOfLines}>
      {splitBody(message).map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({
  trace: { fontStyle: "italic" },
  link: { textDecorationLine: "underline" },
});
