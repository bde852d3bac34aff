import {
  MAIL_TOPICS,
  type MailPreferences,
  type MailTopic,
} from "@cropmark/contract/notifications/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/layout/section";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import { hasErrorCode, showErrorToast } from "@/data/error-messages";
import { getQueryKey, useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { EntryLayout } from "@/features/accounts/entry-layout";
import { MailTopicSwitches } from "./mail-topic-switches";

/** Opening this page changes nothing, because mail scanners open links. */
export function UnsubscribeScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const input = { params: { token } };
  const queryClient = useQueryClient();
  const query = useApiQuery("getMailPreferencesByToken", input);
  const save = useApiMutation("setMailPreferencesByToken", {
    scope: { id: "setMailPreferences" },
    onSuccess: (saved) =>
      queryClient.setQueryData(getQueryKey("getMailPreferencesByToken", input), saved),
    onError: showErrorToast,
  });

  function saveMutedTopics(mutedTopics: MailTopic[]): void {
    save.mutate({ ...input, body: { mutedTopics } });
  }

  function renderPreferences({ email, mutedTopics }: MailPreferences): ReactNode {
    const isUnsubscribed = MAIL_TOPICS.every((topic) => mutedTopics.includes(topic));
    return (
      <>
        <Text color="muted">{t("notifications.unsubscribe.description", { email })}</Text>
        {isUnsubscribed ? (
          <Banner tone="success" message={t("notifications.unsubscribe.done")} />
        ) : (
          <Button
            variant="primary"
            size="large"
            label={t("notifications.unsubscribe.action")}
            onPress={() => saveMutedTopics([...MAIL_TOPICS])}
          />
        )}
        <Section title={t("notifications.unsubscribe.choose")}>
          <MailTopicSwitches
            mutedTopics={save.isPending ? save.variables.body.mutedTopics : mutedTopics}
            onChange={saveMutedTopics}
          />
        </Section>
      </>
    );
  }

  return (
    <EntryLayout title={t("notifications.unsubscribe.title")}>
      {hasErrorCode(query.error, "not_found") ? (
        <Banner tone="warning" message={t("notifications.unsubscribe.invalid")} />
      ) : (
        <QueryState query={query}>{renderPreferences}</QueryState>
      )}
    </EntryLayout>
  );
}
