import { compact } from "es-toolkit/array";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "@/components/ui/status/chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { isOpen } from "@/features/canvas/marks/canvas-mark";
import { MarkBadge } from "@/features/canvas/marks/mark-badge";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";
import { MessageBody } from "@/features/feedback/messages/message-body";
import { MessageByline } from "@/features/feedback/messages/message-byline";
import { ResolveButton } from "@/features/feedback/resolve-button";
import { OutboxItemStatus } from "@/features/offline/outbox-item-status";

const CLOSED_BADGE_COLOR = "#71717a";

interface MarkRowProps {
  annotation: LocalAnnotation;
  showsPage: boolean;
  isHighlighted: boolean;
  onPress: () => void;
  /** Chips before the row's own. */
  children?: ReactNode;
}

/** An annotation's summary in the Viewer's list and in Compare's feedback check. */
export function MarkRow(props: MarkRowProps): ReactNode {
  const { annotation, showsPage, isHighlighted, onPress, children } = props;
  const { id, label, page, replyCount, teamOnly, resolved } = annotation;
  const { t } = useTranslation();
  const color = isOpen(annotation) ? annotation.color : CLOSED_BADGE_COLOR;
  const isNew = annotation.isUnread || annotation.unreadReplyCount > 0;
  const details = compact([
    showsPage && t("viewer.pages.name", { number: page }),
    replyCount > 0 && t("viewer.list.replies", { count: replyCount }),
  ]).join(" · ");
  const footer = (Boolean(children) || teamOnly || resolved || details !== "") && (
    <View style={styles.footer}>
      {children}
      {teamOnly && <Chip icon={Lock} label={t("feedback.teamOnly")} />}
      {resolved && <Chip icon={Check} tone="success" label={t("viewer.list.resolved")} />}
      <Text variant="caption" color="muted">
        {details}
      </Text>
    </View>
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.badge}>
          <MarkBadge label={label} color={color} />
        </View>
        <View style={styles.content}>
          <MessageByline message={annotation} isNew={isNew} />
          <MessageBody message={annotation} numberOfLines={3} />
          {footer}
        </View>
      </Touchable>
      <View style={styles.resolve}>
        <ResolveButton key={id} annotation={annotation} iconOnly />
      </View>
      {annotation.isPending && (
        <View style={styles.outboxStatus}>
          <OutboxItemStatus id={id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { borderBottomWidth: 1, borderColor: theme.colors.border },
  highlighted: { backgroundColor: theme.colors.surfaceSunken },
  summary: {
    flexDirection: "row",
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[3],
    paddingLeft: theme.spacing[4],
    paddingRight: theme.spacing[12],
  },
  badge: { minWidth: 32, alignItems: "center" },
  content: { flex: 1, gap: theme.spacing[0.5] },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: theme.spacing[1.5],
    marginTop: theme.spacing[1],
  },
  resolve: {
    position: "absolute",
    top: { xs: theme.spacing[0.5], lg: theme.spacing[2] },
    right: { xs: theme.spacing[1], lg: theme.spacing[2] },
  },
  outboxStatus: {
    paddingLeft: 60,
    paddingRight: theme.spacing[4],
    paddingBottom: theme.spacing[3],
  },
}));
