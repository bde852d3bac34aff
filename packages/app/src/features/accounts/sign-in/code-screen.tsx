import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeIntent,
  getDefaultDisplayName,
  verifyInputSchema,
} from "@cropmark/contract/accounts/schemas";
import { getSignInPath } from "@cropmark/contract/app-paths";
import { emailSchema } from "@cropmark/contract/http/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { navigateBack } from "@/components/ui/layout/header";
import { showToast } from "@/components/ui/overlays/toast";
import { showErrorToast } from "@/data/error-messages";
import { setSession, useUser } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { EntryLayout } from "../entry-layout";
import { CodeField, NameField, PasswordField } from "../fields";
import { NameForm } from "./name-form";
import { SignedInRedirect } from "./signed-in-redirect";
import { SubmitButton } from "./submit-button";
import { useSignInParams } from "./use-sign-in-params";

/** A field that starts as an empty string must be filled in. One that is left out stays optional. */
const EXTRA_FIELDS: Record<CodeIntent, { displayName?: string; password?: string }> = {
  "sign-in": {},
  "sign-up": { displayName: "", password: "" },
  "reset-password": { password: "" },
};

/** A mailed link fills the code in but never submits it, because mail scanners open links. */
export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, code, channel, intent = "sign-in", next } = useSignInParams();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(verifyInputSchema),
    values: { email, code, ...EXTRA_FIELDS[intent] },
  });
  const queryClient = useQueryClient();
  const verifyCode = useApiMutation("verifySignInCode", {
    onSuccess(session) {
      setSession(session);
      // A password reset ends the earlier session, and with it the media URLs in the cache.
      if (session.user.id === user?.id) void queryClient.invalidateQueries();
    },
  });
  const submission = useFormSubmit(form, (body) => verifyCode.mutateAsync({ body }));
  const resendCode = useApiMutation("requestSignInCode", {
    onSuccess() {
      form.resetField("code", { defaultValue: "" });
      showToast(t("accounts.code.resent"));
    },
    onError: showErrorToast,
  });

  // The link may have been used in another tab. A password can be reset while signed in.
  const isAlreadySignedIn = user?.email === email && intent !== "reset-password";
  if (verifyCode.isSuccess || isAlreadySignedIn) {
    const needsName = intent !== "sign-up" && user?.displayName === getDefaultDisplayName(email);
    return needsName ? <NameForm /> : <SignedInRedirect />;
  }
  if (!emailSchema.safeParse(email).success) return <Redirect href={getSignInPath({ next })} />;

  const origin = code ? "link" : channel;
  const fieldProps = {
    control: form.control,
    size: "large",
    onSubmitEditing: submission.submit,
  } as const;
  return (
    <EntryLayout
      title={t(code ? `accounts.verify.${intent}.title` : `accounts.code.title.${channel}`)}
      description={t(`accounts.code.description.${origin}`, {
        email,
        length: CODE_LENGTH,
        minutes: CODE_LIFETIME_MINUTES,
      })}
    >
      <CodeField {...fieldProps} name="code" autoFocus={!code} />
      {intent === "sign-up" && <NameField {...fieldProps} name="displayName" />}
      {intent !== "sign-in" && (
        <PasswordField {...fieldProps} name="password" label={t("accounts.newPassword")} isNew />
      )}
      <SubmitButton label={t(`accounts.verify.${intent}.submit`)} submission={submission} />
      <Button
        label={t("accounts.code.resend")}
        size="large"
        loading={resendCode.isPending}
        onPress={() => resendCode.mutate({ body: { email, channel, intent, next } })}
      />
      <Button
        label={t("common.back")}
        variant="link"
        onPress={() => navigateBack(getSignInPath({ next }))}
      />
    </EntryLayout>
  );
}
