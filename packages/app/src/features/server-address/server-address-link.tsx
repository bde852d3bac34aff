import { router, usePathname } from "expo-router";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { canChangeServer, useServerUrl } from "@/data/server-url";

/** Names the phone app's server and opens the screen that changes it. Renders nothing on the web. */
export function ServerAddressLink(): ReactNode {
  const { t } = useTranslation();
  const host = useServerUrl().replace("https://", "");
  const isServerScreen = usePathname() === "/server";
  if (!canChangeServer || isServerScreen) return null;
  return (
    <Button
      variant="ghost"
      icon={Server}
      label={host}
      aria-label={t("shell.server.change", { host })}
      onPress={() => router.push("/server")}
    />
  );
}
