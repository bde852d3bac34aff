import { profileInputSchema } from "@cropmark/contract/accounts/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { EntryLayout } from "../entry-layout";
import { NameField } from "../fields";
import { useStoreProfile } from "../profile/use-store-profile";
import { SignedInRedirect } from "./signed-in-redirect";
import { SubmitButton } from "./submit-button";

/** Follows a code that created an account. Asking earlier would reveal which addresses have one. */
export function NameForm(): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useApiMutation("updateProfile", { onSuccess: useStoreProfile() });
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { displayName: "" },
  });
  const submission = useFormSubmit(form, (body) => updateProfile.mutateAsync({ body }));

  if (updateProfile.isSuccess) return <SignedInRedirect />;
  return (
    <EntryLayout
      title={t("accounts.welcome.title")}
      description={t("accounts.welcome.description")}
    >
      <NameField
        control={form.control}
        name="displayName"
        size="large"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("accounts.welcome.submit")} submission={submission} />
    </EntryLayout>
  );
}
