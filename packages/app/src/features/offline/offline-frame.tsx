import CloudOff from "lucide-react-native/icons/cloud-off";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { UnsentItemsSheet } from "./unsent-items-sheet";
import { useIsOnline } from "./use-is-online";
import { useOutbox } from "./use-outbox";

function useStatusMessage(): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { items, failureCount } = useStore(useOutbox().store);
  const refusedCount = items.filter(({ refusal }) => refusal !== null).length;
  if (refusedCount > 0) return t("offline.bar.refused", { count: refusedCount });
  // A single failure is retried within a second, which is too brief to announce.
  const isUnreachable = !isOnline || failureCount > 1;
  if (isUnreachable && items.length > 0) return t("offline.bar.waiting", { count: items.length });
  return isOnline ? null : t("offline.bar.offline");
}

/** Shows a bar above `children` while the device is offline or feedback remains unsent. */
export function OfflineFrame({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const message = useStatusMessage();
  const hasItems = useStore(useOutbox().store, ({ items }) => items.length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !hasItems) setIsSheetOpen(false);

  return (
    <View style={styles.fill}>
      {message && (
        <View role="status" style={styles.bar(insets.top)}>
          <Icon icon={CloudOff} size={14} />
          <Text variant="caption" weight="medium" style={styles.message}>
            {message}
          </Text>
          {hasItems && (
            <Button
              variant="link"
              label={t("offline.bar.show")}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={message ? { ...insets, top: 0 } : insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
      <UnsentItemsSheet open={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  bar: (paddingTop: number) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[2],
    paddingTop,
    paddingHorizontal: theme.spacing[4],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceSunken,
  }),
  message: { flexShrink: 1, paddingVertical: theme.spacing[1.5] },
}));
