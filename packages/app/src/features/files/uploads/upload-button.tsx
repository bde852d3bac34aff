import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FilePicker } from "@/components/ui/forms/file-picker";
import { showToast } from "@/components/ui/overlays/toast";
import type { PickedFile } from "@/device/files/file-picker";
import { useIsOnline } from "@/features/offline/use-is-online";

interface UploadButtonProps extends ComponentProps<typeof Button> {
  multiple?: boolean;
  onPick: (files: PickedFile[]) => void;
}

/** Opens the file picker, or explains while offline that uploads need a connection. */
export function UploadButton({ multiple, onPick, ...buttonProps }: UploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Button {...buttonProps} onPress={() => showToast(t("offline.uploadNeedsConnection"))} />
    );
  }
  return (
    <FilePicker
      label={buttonProps.label}
      multiple={multiple}
      onPick={onPick}
      renderTrigger={(props) => <Button {...buttonProps} {...props} />}
    />
  );
}
