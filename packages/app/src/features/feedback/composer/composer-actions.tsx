import AtSign from "lucide-react-native/icons/at-sign";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Switch } from "@/components/ui/forms/switch";
import { IconButton } from "@/components/ui/icon-button";

interface SubmitProps {
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function MentionButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={AtSign} label={t("feedback.mentions.add")} onPress={onPress} />;
}

export function SendButton({
  hasText,
  isSubmitting,
  onSubmit,
}: SubmitProps & { hasText: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={SendHorizontal}
      label={t("common.send")}
      variant={hasText ? "primary" : "ghost"}
      loading={isSubmitting}
      onPress={onSubmit}
    />
  );
}

interface ComposerFooterProps extends SubmitProps {
  submitLabel: string;
  teamOnly: boolean;
  onTeamOnlyChange?: (teamOnly: boolean) => void;
  onCancel?: () => void;
}

export function ComposerFooter(props: ComposerFooterProps): ReactNode {
  const { submitLabel, teamOnly, isSubmitting, onTeamOnlyChange, onCancel, onSubmit } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {onTeamOnlyChange && (
        <Switch label={t("feedback.teamOnly")} value={teamOnly} onChange={onTeamOnlyChange} />
      )}
      <View style={styles.buttons}>
        {onCancel && <Button variant="ghost" label={t("common.cancel")} onPress={onCancel} />}
        <Button variant="primary" label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  buttons: { flexDirection: "row", gap: theme.spacing[1], marginLeft: "auto" },
}));
