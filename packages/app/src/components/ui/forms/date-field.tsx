import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../icon-button";
import { DateInput } from "./date-input";
import { Field, type FieldProps } from "./field";
import { inputStyles } from "./input-styles";

interface DateFieldProps extends FieldProps {
  /** A calendar date (YYYY-MM-DD). */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The earliest calendar date that the picker offers. */
  minimumDate?: string;
}

export function DateField({ value, onChange, minimumDate, ...field }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View style={[inputStyles.box, Boolean(field.error) && inputStyles.invalid]}>
        <DateInput
          label={field.label}
          value={value || null}
          onChange={onChange}
          minimumDate={minimumDate}
        />
        {value ? (
          <View style={inputStyles.trailingButton}>
            <IconButton icon={X} label={t("common.clear")} onPress={() => onChange(null)} />
          </View>
        ) : null}
      </View>
    </Field>
  );
}
