import { getProjectPath } from "@cropmark/contract/app-paths";
import { guestDetailsSchema } from "@cropmark/contract/sharing/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/forms/checkbox";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Logo } from "@/components/ui/logo";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { useApiQuery } from "@/data/queries";
import { useUser } from "@/data/session-store";
import { useFormSubmit } from "@/data/use-form-submit";
import { EmailField } from "@/features/accounts/fields";
import { SubmitButton } from "@/features/accounts/sign-in/submit-button";
import { useLayoutSize } from "@/styles/use-layout-size";
import { describeSender } from "./describe-sender";
import { LinkArtwork } from "./link-artwork";
import { type OpenedLink, useEnterLink } from "./use-enter-link";
import { useOpenInApp } from "./use-open-in-app";

/** Offered, not forced, because a member may want to see what their client sees. */
function MemberBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { isSuccess: isMember } = useApiQuery("getProject", { params: { id: projectId } });
  if (!isMember) return null;
  return (
    <Banner
      message={t("guest.entry.isMember")}
      action={
        <Button
          label={t("guest.entry.openAsMember")}
          onPress={() => router.replace(getProjectPath({ projectId }))}
        />
      }
    />
  );
}

function EntryForm(props: OpenedLink): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(guestDetailsSchema),
    defaultValues: { name: user?.displayName ?? "", email: user?.email ?? "", mailOptIn: false },
  });
  const mailOptIn = useController({ control: form.control, name: "mailOptIn" }).field;
  const openInApp = useOpenInApp(props.linkToken);
  const enterLink = useEnterLink(props);
  const submission = useFormSubmit(form, (details) =>
    enterLink.mutateAsync({ body: { token: props.linkToken, ...details } }),
  );

  return (
    <View style={styles.form}>
      {user && <MemberBanner projectId={props.link.projectId} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t("guest.entry.name")}
        size="large"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField
        control={form.control}
        name="email"
        hint={t("guest.entry.emailHint")}
        size="large"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      {props.link.permission === "comment" && (
        <Checkbox
          label={t("guest.entry.mailOptIn")}
          value={mailOptIn.value}
          onChange={mailOptIn.onChange}
        />
      )}
      <SubmitButton label={t("guest.entry.submit")} submission={submission} />
      {openInApp && <Button label={t("guest.openInApp")} variant="link" onPress={openInApp} />}
    </View>
  );
}

export function EntryScreen(props: OpenedLink): ReactNode {
  const { t } = useTranslation();
  const { link } = props;
  const isDesktop = useLayoutSize() === "desktop";
  const artwork = link.preview && <LinkArtwork preview={link.preview} />;

  return (
    <Screen documentTitle={link.projectName} style={styles.screen}>
      <View style={styles.pane}>
        <ScreenContent centered maxWidth={440}>
          <Logo size={24} withName />
          {artwork && !isDesktop && <View style={styles.inlineArtwork}>{artwork}</View>}
          <View style={styles.titles}>
            <Text variant="display" headingLevel={1} numberOfLines={3}>
              {link.projectName}
            </Text>
            <Text color="muted">
              {t(`guest.entry.introduction.${link.permission}`, { sender: describeSender(link) })}
            </Text>
          </View>
          <EntryForm {...props} />
        </ScreenContent>
      </View>
      {isDesktop && artwork}
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flexDirection: "row" },
  pane: { flex: 1 },
  inlineArtwork: {
    height: Math.round(runtime.screen.height * 0.24),
    overflow: "hidden",
    borderRadius: theme.radius.lg,
  },
  titles: { gap: theme.spacing[1] },
  form: { gap: theme.spacing[4] },
}));
