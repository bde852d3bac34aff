import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Card } from "@/components/ui/layout/card";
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
  const items = useStore(useOutbox().store, (state) => state.items);
  return (
    <Sheet open={open} onClose={onClose} title={t("offline.unsent")}>
      {items.map(({ id, text }) => (
        <Card key={id} padded>
          <Text selectable>{text}</Text>
          <OutboxItemStatus id={id} />
        </Card>
      ))}
    </Sheet>
  );
}
