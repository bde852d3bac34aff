import { createApiClient } from "@cropmark/client/api-client";
import { appPathSchema } from "@cropmark/contract/accounts/schemas";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { navigateBack } from "@/components/ui/layout/header";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { createId } from "@/data/create-id";
import { useNetworkClients } from "@/data/data-context";
import { setServerUrl, useServerUrl } from "@/data/server-url";
import { getSession, useUser } from "@/data/session-store";
import { useSignOut } from "@/features/accounts/use-sign-out";
import { parseServerAddress } from "./parse-server-address";

/** The phone app's first screen, and the confirmation for a link that belongs to another server. */
export function ServerAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ address?: string; next?: string }>();
  const currentUrl = useServerUrl();
  const user = useUser();
  const signOut = useSignOut();
  const { transport } = useNetworkClients();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { address: params.address ?? currentUrl },
  });
  const { isSubmitting } = useFormState({ control });

  const connect = handleSubmit(async ({ address }) => {
    const serverUrl = parseServerAddress(address);
    if (!serverUrl) return setError("address", { message: t("shell.server.invalid") });

    const api = createApiClient({ serverUrl, transport, createId });
    const health = await api.call("getHealth", {}).catch(() => null);
    if (health?.status !== "ready")
      return setError("address", { message: t("shell.server.unreachable") });

    if (serverUrl !== currentUrl) {
      await signOut();
      if (getSession()) return;
      setServerUrl(serverUrl);
    }
    router.replace(appPathSchema.catch("/").parse(params.next));
  });

  return (
    <Screen>
      <ScreenContent centered maxWidth={420}>
        <Logo withName />
        <Text variant="display" headingLevel={1}>
          {t("shell.server.title")}
        </Text>
        {user && (
          <Banner
            tone="warning"
            message={t("shell.server.signOutWarning", { server: currentUrl })}
          />
        )}
        <FormTextField
          control={control}
          name="address"
          label={t("shell.server.address")}
          hint={t("shell.server.hint")}
          placeholder="proofs.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => connect()}
        />
        <Button
          variant="primary"
          label={t("shell.server.connect")}
          loading={isSubmitting}
          onPress={() => connect()}
        />
        {currentUrl !== "" && (
          <Button variant="ghost" label={t("common.cancel")} onPress={() => navigateBack("/")} />
        )}
      </ScreenContent>
    </Screen>
  );
}
