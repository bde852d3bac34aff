import type { Shape } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { useIdentity } from "@/data/data-context";
import { hasFinePointer } from "@/device/pointer";
import { useReview } from "../review/review-context";

/** The hint can cover the foot of the page, which a reviewer must see before approving. */
const INTRODUCTION_DURATION_MS = 6_000;

/** Says what the active tool does, and how to comment to someone who has not yet. */
export function ToolHint({ activeShape }: { activeShape: Shape | null }): ReactNode {
  const { t } = useTranslation();
  const { annotations, annotationsQuery, draft } = useReview();
  const isGuest = useIdentity().kind === "guest";
  const isFirstComment = !annotations.some((annotation) => annotation.isOwn || !isGuest);
  const [hasExpired, setHasExpired] = useState(false);
  const showsIntroduction = isFirstComment && !hasExpired && !draft && annotationsQuery.isSuccess;
  useEffect(() => {
    if (!showsIntroduction) return undefined;
    const timeoutId = setTimeout(() => setHasExpired(true), INTRODUCTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [showsIntroduction]);
  if (!activeShape && !showsIntroduction) return null;

  const pinHint = t(hasFinePointer ? "viewer.hints.click" : "viewer.hints.tap");
  return (
    <View pointerEvents="none" style={styles.row}>
      <View role="status" style={styles.hint}>
        <Text variant="label" color="inverse" align="center">
          {activeShape && activeShape !== "pin" ? t(`viewer.hints.${activeShape}`) : pinHint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { width: "100%", alignItems: "center" },
  hint: {
    paddingHorizontal: theme.spacing[3],
    paddingVertical: theme.spacing[1.5],
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.text,
    boxShadow: theme.shadows.raised,
  },
}));
