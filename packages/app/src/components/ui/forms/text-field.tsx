import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useId, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { selectByDensity } from "@/styles/tokens";
import { useThemeColors } from "@/styles/use-theme-colors";
import { Icon } from "../icon";
import { Field, type FieldProps } from "./field";
import { inputStyles } from "./input-styles";
import { useImmediateText } from "./use-immediate-text";

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  icon?: LucideIcon;
  /** Icon buttons at the end of the box. */
  trailing?: ReactNode;
  disabled?: boolean;
  /** "large" keeps the touch height on desktop too. */
  size?: "regular" | "large";
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  trailing,
  disabled,
  size,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const messageId = useId();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useImmediateText(value, onChangeText);
  const isInvalid = Boolean(error);
  return (
    <Field {...{ label, hideLabel, optional, hint, error, messageId }}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-disabled={disabled}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          readOnly={disabled}
          {...props}
          {...textProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            size === "large" && styles.large,
            props.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing ? <View style={inputStyles.trailingButton}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  icon: { marginLeft: theme.spacing[3], marginRight: -theme.spacing[1] },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: theme.spacing[3],
    paddingVertical: selectByDensity(10, 6),
    fontSize: theme.fontSize.body,
    color: theme.colors.text,
    _web: { outlineStyle: "none" },
  },
  large: { minHeight: theme.sizes.touchTarget - 2 },
  multiline: { minHeight: 88, maxHeight: 240, textAlignVertical: "top" },
}));
