import {
  canSeeThread,
  type MentionMatch,
  type ThreadKind,
} from "@cropmark/contract/feedback/mentions";
import type { MentionCandidate } from "@cropmark/contract/feedback/schemas";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { useAnnouncement } from "@/components/ui/status/use-announcement";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface MentionOptionsProps {
  people: MentionCandidate[];
  activePerson?: MentionCandidate;
  onSelect: (person: MentionCandidate) => void;
}

export function MentionOptions({ people, activePerson, onSelect }: MentionOptionsProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const rowHeight = useRef(0);
  const activeIndex = people.findIndex((person) => person === activePerson);
  useEffect(() => {
    scrollRef.current?.scrollTo({
      y: Math.max(0, activeIndex - 2) * rowHeight.current,
      animated: false,
    });
  }, [activeIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      nestedScrollEnabled
      style={styles.list}
    >
      <View role="menu" aria-label={t("feedback.mentions.suggestions")} aria-live="polite">
        {people.map((person) => (
          <Touchable
            key={person.id}
            role="menuitem"
            aria-current={person === activePerson ? "true" : undefined}
            onLayout={({ nativeEvent }) => (rowHeight.current = nativeEvent.layout.height)}
            onPress={() => onSelect(person)}
            style={[styles.option, person === activePerson && styles.activeOption]}
          >
            <Avatar name={person.name} size={24} />
            <Text numberOfLines={1} style={styles.name}>
              {person.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.email}>
              {person.email}
            </Text>
            {person.kind === "reviewer" && (
              <Text variant="caption" color="muted" weight="medium">
                {t("feedback.mentions.reviewer")}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

interface MentionQuestionProps {
  text: string;
  match: MentionMatch;
  threadKind: ThreadKind;
  onAnswer: (person?: MentionCandidate) => void;
}

/** Asks whom a typed name means, or whether to mail the message to an outside reviewer. */
export function MentionQuestion({
  text,
  match,
  threadKind,
  onAnswer,
}: MentionQuestionProps): ReactNode {
  const { t } = useTranslation();
  const name = text.slice(match.start, match.end);
  const [onlyPerson] = match.people.length === 1 ? match.people : [];
  const hasOutsider = match.people.some((person) => !canSeeThread(person, threadKind));
  const question = onlyPerson
    ? t("feedback.mentions.mailQuestion", { name: onlyPerson.name })
    : t("feedback.mentions.whichQuestion", { name });
  useAnnouncement(question);
  return (
    <View>
      <View role="alert" style={styles.question}>
        <Text variant="label">{question}</Text>
        {hasOutsider && (
          <Text variant="small" color="muted">
            {t("feedback.mentions.mailWarning")}
          </Text>
        )}
      </View>
      {!onlyPerson && <MentionOptions people={match.people} onSelect={onAnswer} />}
      <View style={styles.answers}>
        <Button label={t("feedback.mentions.skip")} onPress={() => onAnswer()} />
        {onlyPerson && (
          <Button label={t("feedback.mentions.mail")} onPress={() => onAnswer(onlyPerson)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  // Leaves room for the input and the keyboard on a small phone.
  list: { flexGrow: 0, maxHeight: Math.round(runtime.screen.height * 0.19) },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.sm,
  },
  activeOption: { backgroundColor: theme.colors.hover },
  name: { flexShrink: 1 },
  email: { flex: 1 },
  question: { gap: theme.spacing[0.5], padding: theme.spacing[2] },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.spacing[2],
    padding: theme.spacing[2],
  },
}));
