import type { Profile } from "@cropmark/contract/accounts/schemas";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { FilePicker } from "@/components/ui/forms/file-picker";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout/row";
import { useApi } from "@/data/data-context";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { deletePickedCopy, type PickedFile } from "@/device/files/file-picker";
import { useStoreProfile } from "./use-store-profile";

export function AvatarRow({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const callbacks = { onSuccess: useStoreProfile(), onError: showErrorToast };
  const removeAvatar = useApiMutation("removeAvatar", callbacks);
  const uploadAvatar = useMutation({
    mutationFn: (file: PickedFile) =>
      api.upload("uploadAvatar", { file }).finally(() => deletePickedCopy(file)),
    ...callbacks,
  });

  const actions = (
    <>
      {profile.avatarUrl && (
        <IconButton
          icon={Trash}
          label={t("accounts.avatar.remove")}
          loading={removeAvatar.isPending}
          onPress={() => removeAvatar.mutate({})}
        />
      )}
      <FilePicker
        label={t("accounts.avatar.title")}
        onPick={([file]) => file && uploadAvatar.mutate(file)}
        renderTrigger={(props) => (
          <Button
            {...props}
            label={t(profile.avatarUrl ? "accounts.avatar.change" : "accounts.avatar.upload")}
            loading={uploadAvatar.isPending}
          />
        )}
      />
    </>
  );
  return (
    <Row
      title={t("accounts.avatar.title")}
      leading={<Avatar name={profile.displayName} imageUrl={profile.avatarUrl} size={48} />}
      actions={actions}
    />
  );
}
