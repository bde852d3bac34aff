import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { Chip } from "@/components/ui/status/chip";
import { copyText } from "@/device/clipboard";
import { useOutbox } from "./use-outbox";

/** The pending badge, or the refusal, of the record with this id. Renders nothing once it is sent. */
export function OutboxItemStatus({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const item = useStore(outbox.store, ({ items }) =>
    items.find((candidate) => candidate.id === id),
  );
  if (!item) return null;
  if (item.refusal === null) return <Chip icon={Clock} label={t("offline.pending")} />;

  const actions = (
    <>
      <Button variant="ghost" label={t("common.copy")} onPress={() => copyText(item.text)} />
      <Button variant="ghost" label={t("offline.discard")} onPress={() => outbox.discard(id)} />
      <Button variant="ghost" label={t("common.retry")} onPress={() => outbox.retry(item)} />
    </>
  );
  return (
    <Banner tone="danger" title={t("offline.notSent")} message={item.refusal} action={actions} />
  );
}
