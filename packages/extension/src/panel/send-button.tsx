import type { Asset } from "@cropmark/contract/files/schemas";
import { truncateText } from "@cropmark/contract/truncate-text";
import type { ReactNode } from "react";
import type { SendTarget } from "../core/send-document.ts";
import { t } from "../core/wording.ts";
import { Button } from "./controls.tsx";
import { usePanel } from "./panel-context.ts";

/** Leaves room in a button for what follows the document's name. */
const MAX_NAME_LENGTH = 20;

interface SendButtonProps {
  target: SendTarget;
  getLabel: (documentName: string) => string;
}

export function SendButton({ target, getLabel }: SendButtonProps): ReactNode {
  const { host, document, send } = usePanel();
  if (!document) return <div className="notice">{host.noDocumentMessage}</div>;
  return (
    <Button
      variant="primary"
      label={
        send.isPending ? t("send.sending") : getLabel(truncateText(document.name, MAX_NAME_LENGTH))
      }
      disabled={send.isPending}
      onPress={() => send.mutate({ document, target })}
    />
  );
}

export function NextVersionButton({ asset }: { asset: Asset }): ReactNode {
  const number = asset.currentVersion.number + 1;
  return (
    <SendButton
      target={{ projectId: asset.projectId, assetId: asset.id }}
      getLabel={(name) => t("send.nextVersion", { name, number })}
    />
  );
}
