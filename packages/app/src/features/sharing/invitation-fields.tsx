import { parseRecipient, splitRecipientList } from "@cropmark/contract/sharing/recipients";
import { MAX_INVITATIONS_PER_SEND } from "@cropmark/contract/sharing/schemas";
import { compact, uniqBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { Switch } from "@/components/ui/forms/switch";
import { Chip } from "@/components/ui/status/chip";
import { StepField } from "./step-field";
import type { InvitationForm } from "./use-invitation-form";

/** Shows how a pasted list was understood. */
function RecipientChips({ text }: { text: string }): ReactNode {
  const entries = splitRecipientList(text).slice(0, MAX_INVITATIONS_PER_SEND);
  const recipients = uniqBy(compact(entries.map(parseRecipient)), ({ email }) => email);
  if (recipients.length < 2) return null;
  return (
    <View style={styles.chips}>
      {recipients.map(({ email, name }) => (
        <Chip key={email} label={name ?? email} />
      ))}
    </View>
  );
}

interface InvitationFieldsProps {
  projectId: string;
  control: InvitationForm["control"];
}

export function InvitationFields({ projectId, control }: InvitationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const emails = useWatch({ control, name: "emails" });
  const step = useController({ control, name: "step" }).field;
  const allowDownload = useController({ control, name: "allowDownload" }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="emails"
        label={t("sharing.invite.emails")}
        placeholder={t("sharing.invite.emailsPlaceholder")}
        hint={t("sharing.invite.emailsHint", { max: MAX_INVITATIONS_PER_SEND })}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RecipientChips text={emails} />
      <FormTextField
        control={control}
        name="message"
        label={t("sharing.invite.message")}
        optional
        multiline
      />
      <StepField projectId={projectId} value={step.value} onChange={step.onChange} />
      <Switch
        label={t("sharing.allowDownload")}
        value={allowDownload.value ?? false}
        onChange={allowDownload.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing[1.5] },
}));
