import type { LinkPermission } from "@cropmark/contract/sharing/schemas";
import LinkIcon from "lucide-react-native/icons/link";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/forms/date-field";
import { Switch } from "@/components/ui/forms/switch";
import { showToast } from "@/components/ui/overlays/toast";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { copyTextAutomatically } from "@/device/automatic-copy";
import { useToday } from "@/device/clock";

const PERMISSIONS = ["comment", "view"] as const;

/** A link works until the end of its expiry date, in the zone of the person who made it. */
function getEndOfDay(calendarDate: string): string {
  return new Date(`${calendarDate}T23:59:59`).toISOString();
}

interface LinkFormProps {
  projectId: string;
  onCreated: () => void;
}

export function LinkForm({ projectId, onCreated }: LinkFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [permission, setPermission] = useState<LinkPermission>("comment");
  const [expiryDate, setExpiryDate] = useState<string | null>(null);
  const [allowDownload, setAllowDownload] = useState(false);
  const createLink = useApiMutation("createShareLink", {
    invalidates: [getRouteKey("listShareLinks", projectId)],
    onSuccess: async ({ url }) => {
      onCreated();
      const isCopied = await copyTextAutomatically(url);
      showToast(t(`sharing.links.${isCopied ? "createdAndCopied" : "created"}`), {
        tone: "success",
      });
    },
  });

  function submitLink(): void {
    const expiresAt = expiryDate && getEndOfDay(expiryDate);
    createLink.mutate({
      params: { id: projectId },
      body: { permission, expiresAt, allowDownload },
    });
  }

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t("sharing.links.permissionLabel")}
        options={PERMISSIONS.map((value) => ({
          value,
          label: t(`sharing.links.permission.${value}`),
        }))}
        value={permission}
        onChange={setPermission}
      />
      <Text variant="small" color="muted">
        {t(`sharing.links.permissionHint.${permission}`)}
      </Text>
      <DateField
        label={t("sharing.links.expiry")}
        optional
        minimumDate={today}
        value={expiryDate}
        onChange={setExpiryDate}
      />
      <Switch
        label={t("sharing.allowDownload")}
        value={allowDownload}
        onChange={setAllowDownload}
      />
      {createLink.error && <Banner tone="danger" message={getErrorMessage(createLink.error)} />}
      <Button
        label={t("sharing.links.create")}
        variant="primary"
        icon={LinkIcon}
        loading={createLink.isPending}
        onPress={submitLink}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ form: { gap: theme.spacing[3] } }));
