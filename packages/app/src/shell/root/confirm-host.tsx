import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { answerConfirmation, useConfirmStore } from "@/components/ui/overlays/confirm";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Text } from "@/components/ui/text";

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { options, resolve } = useConfirmStore();
  if (!options) return null;
  const footer = (
    <>
      <Button
        label={options.cancelLabel ?? t("common.cancel")}
        onPress={() => answerConfirmation(false)}
      />
      <Button
        label={options.confirmLabel}
        variant={options.destructive ? "danger" : "primary"}
        onPress={() => answerConfirmation(true)}
      />
    </>
  );
  return (
    <Sheet
      open={resolve !== null}
      onClose={() => answerConfirmation(false)}
      title={options.title}
      footer={footer}
      maxWidth={440}
    >
      {options.message ? <Text color="muted">{options.message}</Text> : null}
    </Sheet>
  );
}
