import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { confirm } from "@/components/ui/overlays/confirm";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Text } from "@/components/ui/text";
import { OutboxItemStatus } from "./outbox-item-status";
import { useOutbox } from "./use-outbox";

interface UnsentItemsSheetProps {
  open: boolean;
  onClose: () => void;
}

/** Lists the whole outbox, including items whose project can no longer be opened. */
export function UnsentItemsSheet({ open, onClose }: UnsentItemsSheetProps): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const items = useStore(outbox.store, (state) => state.items);

  // An item that never gets through, as when a proxy blocks its text, holds up all later ones.
  async function requestDiscard(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("offline.discardQuestion"),
      confirmLabel: t("offline.discard"),
      destructive: true,
    });
    if (isConfirmed) await outbox.discard(id);
  }

  return (
    <Sheet open={open} onClose={onClose} title={t("offline.unsent")}>
      {items.map(({ id, text, refusal }) => (
        <Card key={id} padded>
          <Text selectable>{text}</Text>
          <OutboxItemStatus id={id} />
          {refusal === null && (
            <Button
              variant="ghost"
              label={t("offline.discardPending")}
              onPress={() => requestDiscard(id)}
            />
          )}
        </Card>
      ))}
    </Sheet>
  );
}
