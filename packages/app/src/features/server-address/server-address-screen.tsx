import { createApiClient } from "@cropmark/client/api-client";
import { parseServerAddress } from "@cropmark/client/server-address";
import { appPathSchema } from "@cropmark/contract/accounts/schemas";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { navigateBack } from "@/components/ui/layout/header";
import { Banner } from "@/components/ui/status/banner";
import { createId } from "@/data/create-id";
import { useNetworkClients } from "@/data/data-context";
import { setServerUrl, useServerUrl } from "@/data/server-url";
import { getSession, useUser } from "@/data/session-store";
import { useFormSubmit } from "@/data/use-form-submit";
import { EntryLayout } from "@/features/accounts/entry-layout";
import { useSignOut } from "@/features/accounts/use-sign-out";
import { findServerProblem } from "./find-server-problem";

/** The phone app's first screen, and the confirmation for a link that belongs to another server. */
export function ServerAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ address?: string; next?: string }>();
  const currentUrl = useServerUrl();
  const navigation = useNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const { transport } = useNetworkClients();
  const form = useForm({ values: { address: params.address ?? currentUrl } });

  const { submit, isSubmitting } = useFormSubmit(form, async ({ address }) => {
    const serverUrl = parseServerAddress(address);
    if (!serverUrl) return form.setError("address", { message: t("shell.server.invalid") });

    const api = createApiClient({ serverUrl, transport, createId });
    const problem = await findServerProblem(api, serverUrl);
    if (problem) return form.setError("address", { message: problem });

    if (serverUrl !== currentUrl) {
      await signOut();
      // The user chose to stay signed in because of unsent comments.
      if (getSession()) return;
      // A screen left in the stack would send its link or guest token to the new server.
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(-1) }),
      );
      setServerUrl(serverUrl);
    }
    router.replace(appPathSchema.catch("/").parse(params.next));
  });

  return (
    <EntryLayout title={t("shell.server.title")} description={t("shell.server.hint")}>
      {user && (
        <Banner tone="warning" message={t("shell.server.signOutWarning", { server: currentUrl })} />
      )}
      <FormTextField
        control={form.control}
        name="address"
        label={t("shell.server.address")}
        placeholder="proofs.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="primary"
        label={t("shell.server.connect")}
        loading={isSubmitting}
        onPress={submit}
      />
      {currentUrl !== "" && (
        <Button variant="ghost" label={t("common.cancel")} onPress={() => navigateBack("/")} />
      )}
    </EntryLayout>
  );
}
