import { MAIL_TOPICS, type MailTopic } from "@cropmark/contract/notifications/schemas";
import { xor } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "@/components/ui/forms/switch";
import { Card } from "@/components/ui/layout/card";
import { RowFrame } from "@/components/ui/layout/row";

interface MailTopicSwitchesProps {
  mutedTopics: MailTopic[];
  onChange: (mutedTopics: MailTopic[]) => void;
}

export function MailTopicSwitches({ mutedTopics, onChange }: MailTopicSwitchesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {MAIL_TOPICS.map((topic) => (
        <RowFrame key={topic}>
          <Switch
            label={t(`notifications.topics.${topic}.label`)}
            description={t(`notifications.topics.${topic}.description`)}
            value={!mutedTopics.includes(topic)}
            onChange={() => onChange(xor(mutedTopics, [topic]))}
          />
        </RowFrame>
      ))}
    </Card>
  );
}
