import { type CodeIntent, loginInputSchema } from "@cropmark/contract/accounts/schemas";
import { getSignInPath } from "@cropmark/contract/app-paths";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { setSession } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { EntryLayout } from "../entry-layout";
import { EmailField, PasswordField } from "../fields";
import { SubmitButton } from "./submit-button";
import { useSignInParams } from "./use-sign-in-params";

export function PasswordForm(): ReactNode {
  const { t } = useTranslation();
  const { email, next } = useSignInParams();
  const logIn = useApiMutation("logIn");
  const form = useForm({
    resolver: zodResolver(loginInputSchema),
    defaultValues: { email, password: "" },
  });
  const submission = useFormSubmit(form, async (body) =>
    setSession(await logIn.mutateAsync({ body })),
  );

  function openCodeRequest(intent: CodeIntent): void {
    router.push(
      getSignInPath({ intent, email: form.getValues("email").trim() || undefined, next }),
    );
  }

  return (
    <EntryLayout title={t("accounts.signIn")} illustrated>
      <EmailField
        control={form.control}
        name="email"
        size="large"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        size="large"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("accounts.signIn")} submission={submission} />
      <Button
        label={t("accounts.useMagicLink")}
        size="large"
        onPress={() => openCodeRequest("sign-in")}
      />
      <View style={styles.links}>
        <Button
          label={t("accounts.forgotPassword")}
          variant="link"
          onPress={() => openCodeRequest("reset-password")}
        />
        <Button
          label={t("accounts.createAccount")}
          variant="link"
          onPress={() => openCodeRequest("sign-up")}
        />
      </View>
    </EntryLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -theme.spacing[2],
  },
}));
