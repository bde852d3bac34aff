import { useIsFocused } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";

export function useDocumentTitle(title: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && title) document.title = `${title} · ${t("common.appName")}`;
  }, [isFocused, title]);
}
