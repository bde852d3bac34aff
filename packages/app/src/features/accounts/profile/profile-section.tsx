import { displayNameSchema, type Profile } from "@cropmark/contract/accounts/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Spinner } from "@/components/ui/status/spinner";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { setThemePreference, useThemePreference } from "@/styles/theme-preference";
import { useDeleteAccount } from "../use-delete-account";
import { useSignOut } from "../use-sign-out";
import { AvatarRow } from "./avatar-row";
import { PasswordRow } from "./password-row";
import { PhoneRow } from "./phone-row";
import { useStoreProfile } from "./use-store-profile";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;

/** The theme and signing out need no profile, so they also work offline. */
export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useApiQuery("getProfile", {});
  const themePreference = useThemePreference();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  if (profileQuery.isLoading) return <Spinner fill />;
  return (
    <ScreenContent>
      <QueryState query={profileQuery}>
        {(profile) => <ProfileSettings profile={profile} />}
      </QueryState>
      <Section title={t("accounts.theme.title")} description={t("accounts.theme.description")}>
        <SegmentedControl
          label={t("accounts.theme.title")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`accounts.theme.${value}`),
          }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Section>
      <Card>
        <Row title={t("accounts.signOut")} chevron={false} onPress={signOut} />
        <Row title={t("accounts.delete.action")} destructive onPress={deleteAccount} />
      </Card>
    </ScreenContent>
  );
}

function ProfileSettings({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { data: signInOptions } = useApiQuery("getSignInOptions", {});
  const updateProfile = useApiMutation("updateProfile", { onSuccess: useStoreProfile() });
  const nameSheet = useSheet();

  return (
    <>
      <Card>
        <AvatarRow profile={profile} />
        <Row
          title={t("accounts.name")}
          description={profile.displayName}
          onPress={nameSheet.show}
        />
      </Card>
      <Section title={t("accounts.profile.signingIn")}>
        <Card>
          <Row title={t("accounts.email")} description={profile.email} />
          <PasswordRow profile={profile} />
          {signInOptions?.smsEnabled && <PhoneRow phoneNumber={profile.phoneNumber} />}
        </Card>
      </Section>
      <NameSheet
        key={nameSheet.key}
        {...nameSheet.state}
        title={t("accounts.profile.changeName")}
        label={t("accounts.name")}
        schema={displayNameSchema}
        initialName={profile.displayName}
        onSubmit={(displayName) => updateProfile.mutateAsync({ body: { displayName } })}
      />
    </>
  );
}
