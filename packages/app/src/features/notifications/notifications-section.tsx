import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/data/error-messages";
import { getQueryKey, useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { MailTopicSwitches } from "./mail-topic-switches";

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useApiQuery("getMailPreferences", {});
  const save = useApiMutation("setMailPreferences", {
    scope: { id: "setMailPreferences" },
    onSuccess: (saved) => queryClient.setQueryData(getQueryKey("getMailPreferences", {}), saved),
    onError: showErrorToast,
  });
  return (
    <QueryState query={query}>
      {({ email, mutedTopics }) => (
        <ScreenContent>
          <Section
            title={t("notifications.mail.title")}
            description={t("notifications.mail.description", { email })}
          >
            <MailTopicSwitches
              mutedTopics={save.isPending ? save.variables.body.mutedTopics : mutedTopics}
              onChange={(topics) => save.mutate({ body: { mutedTopics: topics } })}
            />
            <Text variant="small" color="muted">
              {t("notifications.mail.following")}
            </Text>
          </Section>
        </ScreenContent>
      )}
    </QueryState>
  );
}
