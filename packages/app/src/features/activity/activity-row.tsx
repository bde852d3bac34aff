import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { useRecyclingState } from "@shopify/flash-list";
import { compact } from "es-toolkit/array";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatTime } from "@/i18n/format";
import { getToneForeground, type Tone } from "@/styles/themes";
import type { EventDescription } from "./descriptions/description";

const ICON_FRAME_SIZE = 28;
const COLLAPSED_LINE_COUNT = 3;
/** More characters than fit in the collapsed lines of the widest row. */
const MAX_SHORT_QUOTE_LENGTH = 320;

function isLongQuote(quote: string): boolean {
  return quote.length > MAX_SHORT_QUOTE_LENGTH || quote.split("\n").length > COLLAPSED_LINE_COUNT;
}

interface ActivityRowProps {
  event: Pick<ActivityEvent, "id" | "createdAt">;
  description: EventDescription;
  onOpenShareLinks: () => void;
}

export function ActivityRow({ event, description, onOpenShareLinks }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone = "neutral", sentence, path, opensShareLinks } = description;
  const quotes = compact(description.quotes ?? []);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [event.id]);
  const isLink = path !== undefined || opensShareLinks;

  function openSubject(): void {
    if (path === undefined) onOpenShareLinks();
    else router.navigate(path);
  }

  const content = (
    <>
      <View style={styles.iconFrame(tone)}>
        <Icon icon={icon} size={14} color={getToneForeground(tone)} />
      </View>
      <View style={styles.text}>
        <Text variant="small">{sentence}</Text>
        {quotes.map((quote) => (
          <Text
            key={quote}
            variant="small"
            color="muted"
            numberOfLines={isLongQuote(quote) && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
            style={styles.quote}
          >
            {quote}
          </Text>
        ))}
      </View>
      <View style={styles.trailing}>
        <Text variant="caption" color="muted">
          {formatTime(event.createdAt)}
        </Text>
        <View style={styles.chevron}>{isLink && <Icon icon={ChevronRight} size={14} />}</View>
      </View>
    </>
  );
  return (
    <>
      {isLink ? (
        <Touchable role="link" onPress={openSubject} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {quotes.some(isLongQuote) && (
        <Button
          variant="link"
          label={t(isExpanded ? "activity.collapse" : "activity.expand")}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    gap: theme.spacing[3],
    padding: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
  iconFrame: (tone: Tone) => ({
    alignItems: "center",
    justifyContent: "center",
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    borderRadius: theme.radius.full,
    backgroundColor: theme.tones[tone].fill,
  }),
  text: { flex: 1, gap: theme.spacing[1], paddingTop: theme.spacing[1] },
  quote: { paddingLeft: theme.spacing[2], borderLeftWidth: 2, borderColor: theme.colors.border },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[0.5],
    height: ICON_FRAME_SIZE,
  },
  toggle: { alignSelf: "flex-start", marginLeft: ICON_FRAME_SIZE + theme.spacing[3] },
  chevron: { width: 14 },
}));
