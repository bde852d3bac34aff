import { type CodeIntent, codeRequestSchema } from "@cropmark/contract/accounts/schemas";
import { getSignInCodePath, getSignInPath } from "@cropmark/contract/app-paths";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { navigateBack } from "@/components/ui/layout/header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Banner } from "@/components/ui/status/banner";
import { useApiQuery } from "@/data/queries";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { EntryLayout } from "../entry-layout";
import { EmailField } from "../fields";
import { SubmitButton } from "./submit-button";
import { useSignInParams } from "./use-sign-in-params";

export function CodeRequestForm({ intent }: { intent: CodeIntent }): ReactNode {
  const { t } = useTranslation();
  const { email, channel, next } = useSignInParams();
  const { data: options } = useApiQuery("getSignInOptions", {});
  const requestCode = useApiMutation("requestSignInCode");
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email, channel, intent, next },
  });
  const { field: channelField } = useController({ control: form.control, name: "channel" });
  const submission = useFormSubmit(form, async (body) => {
    await requestCode.mutateAsync({ body });
    router.push(getSignInCodePath(body));
  });

  return (
    <EntryLayout
      title={t(`accounts.request.${intent}.title`)}
      description={t(`accounts.request.${intent}.description`)}
    >
      {intent === "sign-up" && options?.signUp === "invited" && (
        <Banner message={t("accounts.request.invitedOnly")} />
      )}
      <EmailField
        control={form.control}
        name="email"
        size="large"
        autoFocus={!email}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      {intent !== "sign-up" && options?.smsEnabled && (
        <SegmentedControl
          label={t("accounts.request.channel")}
          options={[
            { value: "email", label: t("accounts.request.byEmail") },
            { value: "sms", label: t("accounts.request.bySms") },
          ]}
          value={channelField.value}
          onChange={channelField.onChange}
        />
      )}
      <SubmitButton label={t("accounts.request.submit")} submission={submission} />
      <Button
        label={t("common.back")}
        variant="link"
        onPress={() => navigateBack(getSignInPath({ next }))}
      />
    </EntryLayout>
  );
}
