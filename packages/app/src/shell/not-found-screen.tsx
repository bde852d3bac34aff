import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { EmptyState } from "@/components/ui/status/empty-state";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen documentTitle={t("shell.notFound.title")}>
      <EmptyState
        icon={Unlink}
        title={t("shell.notFound.title")}
        message={t("shell.notFound.message")}
        action={<Button label={t("shell.notFound.action")} onPress={() => router.replace("/")} />}
      />
    </Screen>
  );
}
