import { type DecisionKind, decisionNoteSchema } from "@cropmark/contract/approvals/schemas";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { SheetState } from "@/components/ui/forms/form-sheet";
import { TextField } from "@/components/ui/forms/text-field";
import { Sheet } from "@/components/ui/overlays/sheet";
import { useIdentity } from "@/data/data-context";
import { useIsOnline } from "@/features/offline/use-is-online";

interface DecisionSheetProps extends SheetState {
  selectedFileCount: number;
  replacesDecision: boolean;
  note: string;
  onNoteChange: (note: string) => void;
  /** The decision that is being sent. */
  pendingKind: DecisionKind | undefined;
  errorMessage: string | undefined;
  onDecide: (kind: DecisionKind) => void;
  /** The list of files. */
  children: ReactNode;
}

export function DecisionSheet({
  selectedFileCount,
  replacesDecision,
  note,
  onNoteChange,
  pendingKind,
  errorMessage,
  onDecide,
  children,
  ...sheet
}: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const identity = useIdentity();
  const isOnline = useIsOnline();
  const noteError = decisionNoteSchema.safeParse({ note }).error?.issues[0]?.message;
  const canDecide = isOnline && selectedFileCount > 0 && !noteError;

  const footer = (
    <>
      <Button
        label={t("approvals.sheet.requestChanges", { count: selectedFileCount })}
        size="large"
        disabled={!canDecide || pendingKind === "approved"}
        loading={pendingKind === "changes_requested"}
        onPress={() => onDecide("changes_requested")}
      />
      <Button
        label={t("approvals.sheet.approve", { count: selectedFileCount })}
        variant="primary"
        size="large"
        icon={Check}
        disabled={!canDecide || pendingKind === "changes_requested"}
        loading={pendingKind === "approved"}
        onPress={() => onDecide("approved")}
      />
    </>
  );

  return (
    <Sheet
      {...sheet}
      title={t("approvals.sheet.title")}
      subtitle={t("approvals.sheet.subtitle", { name: identity.name ?? "" })}
      footer={footer}
      errorMessage={isOnline ? errorMessage : t("offline.decisionNeedsConnection")}
    >
      {children}
      <TextField
        label={t("approvals.sheet.note")}
        hint={replacesDecision ? t("approvals.sheet.replacesDecision") : undefined}
        error={noteError}
        optional
        multiline
        value={note}
        onChangeText={onNoteChange}
      />
    </Sheet>
  );
}
