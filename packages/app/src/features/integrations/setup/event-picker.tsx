import {
  EVENT_TOPICS,
  TOPIC_EVENT_TYPES,
  type TopicEventType,
} from "@cropmark/contract/integrations/event-topics";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Checkbox } from "@/components/ui/forms/checkbox";
import { Switch } from "@/components/ui/forms/switch";
import { Banner } from "@/components/ui/status/banner";
import { Text } from "@/components/ui/text";
import type { SetupFieldsProps } from "./form-values";

export function EventPicker({ form }: Pick<SetupFieldsProps, "form">): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: chosenTypes, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "config.events" });

  function toggleEvent(type: TopicEventType, isChosen: boolean): void {
    const otherTypes = (chosenTypes ?? []).filter((candidate) => candidate !== type);
    onChange(isChosen ? [...otherTypes, type] : otherTypes);
  }

  return (
    <>
      {form.getValues("kind") === "automation" && (
        <Switch
          label={t("integrations.setup.allEvents")}
          value={!chosenTypes}
          onChange={(sendsAll) => onChange(sendsAll ? null : TOPIC_EVENT_TYPES)}
        />
      )}
      {chosenTypes &&
        EVENT_TOPICS.map(({ name, events }) => (
          <View key={name} role="group" aria-label={t(`integrations.topics.${name}`)}>
            <Text variant="label" color="muted">
              {t(`integrations.topics.${name}`)}
            </Text>
            {events.map((type) => (
              <Checkbox
                key={type}
                label={t(`integrations.events.${type}`)}
                value={chosenTypes.includes(type)}
                onChange={(isChosen) => toggleEvent(type, isChosen)}
              />
            ))}
          </View>
        ))}
      {error?.message ? <Banner tone="danger" message={error.message} /> : null}
    </>
  );
}
