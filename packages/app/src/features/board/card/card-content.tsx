import type { Card } from "@cropmark/contract/projects/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "@/components/ui/status/chip";
import { Text } from "@/components/ui/text";
import { Thumbnail } from "@/features/files/thumbnail";
import { ApprovalProgress } from "@/features/projects/indicators/approval-progress";
import { DueDate } from "@/features/projects/indicators/due-date";
import { ProjectStatusChip } from "@/features/projects/indicators/project-status-chip";
import { UnreadBadge } from "@/features/projects/indicators/unread-badge";
import { selectByDensity } from "@/styles/tokens";

export interface CardContentProps {
  card: Card;
  isInFinalStage: boolean;
}

export function CardSurface({ style, children }: ViewProps): ReactNode {
  return <View style={[styles.surface, style]}>{children}</View>;
}

export function CardContent({ card, isInFinalStage }: CardContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <Thumbnail url={card.thumbnailUrl} size={60} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {card.name}
          </Text>
          {card.orderNumber !== null && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {card.orderNumber}
            </Text>
          )}
          <DueDate project={card} />
        </View>
      </View>
      <View style={styles.footer}>
        <ProjectStatusChip status={card.status} isInFinalStage={isInFinalStage} />
        <View style={styles.counts}>
          {card.hasHeldInvitations ? (
            <Chip label={t("board.card.proofNotSent")} />
          ) : (
            <ApprovalProgress project={card} />
          )}
          <UnreadBadge count={card.unreadCount} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: theme.radius.md,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceOverlay,
  },
  // A drag ends when the element under the pointer unmounts, and recycling replaces these.
  content: { gap: 10, padding: theme.spacing[3], pointerEvents: "none" },
  summary: { flexDirection: "row", gap: theme.spacing[3] },
  text: { flex: 1, gap: theme.spacing[0.5] },
  name: { marginRight: selectByDensity(28, 24) },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing[1] },
  counts: { flexDirection: "row", alignItems: "center", gap: theme.spacing[2], marginLeft: "auto" },
}));
