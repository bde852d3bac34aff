import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAnnouncement } from "../status/use-announcement";
import { Text } from "../text";

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Replaces `hint` and marks the input as invalid. */
  error?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** The id of the hint or error, for the input's `aria-describedby`. */
  messageId?: string;
  children: ReactNode;
}

/** Lays out a label above an input, and its hint or error below it. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  messageId,
  children,
}: FieldLayoutProps): ReactNode {
  useAnnouncement(error);
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text variant="label" aria-hidden>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="muted">
              {t("common.optional")}
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? (
        <Text id={messageId} role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing[1.5] },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: theme.spacing[2],
  },
}));
