import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { EmptyState } from "@/components/ui/status/empty-state";

/** Replaces the board of a workspace that the user has left or never joined. */
export function UnknownWorkspaceScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen documentTitle={t("board.notFound.title")}>
      <EmptyState
        icon={Lock}
        title={t("board.notFound.title")}
        message={t("board.notFound.message")}
        action={
          <Button
            label={t("workspaces.picker.choose")}
            onPress={() => router.replace("/workspaces")}
          />
        }
      />
    </Screen>
  );
}
