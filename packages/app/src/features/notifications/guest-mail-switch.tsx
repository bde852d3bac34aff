import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "@/components/ui/forms/switch";
import { Card } from "@/components/ui/layout/card";
import { RowFrame } from "@/components/ui/layout/row";
import { showErrorToast } from "@/data/error-messages";
import { getQueryKey, useApiQuery } from "@/data/queries";
import { useApiMutation } from "@/data/use-api-mutation";

/** An unconfirmed guest's address gets mail only while this is on. */
export function GuestMailSwitch(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: optIn } = useApiQuery("getGuestMailOptIn", {});
  const save = useApiMutation("setGuestMailOptIn", {
    scope: { id: "setGuestMailOptIn" },
    onSuccess: (saved) => queryClient.setQueryData(getQueryKey("getGuestMailOptIn", {}), saved),
    onError: showErrorToast,
  });
  if (!optIn) return null;
  return (
    <Card>
      <RowFrame>
        <Switch
          label={t("notifications.guestOptIn.label")}
          description={t("notifications.guestOptIn.description", { email: optIn.email })}
          value={save.isPending ? save.variables.body.isGiven : optIn.isGiven}
          onChange={(isGiven) => save.mutate({ body: { isGiven } })}
        />
      </RowFrame>
    </Card>
  );
}
