import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../icon";
import type { SingleChoiceProps } from "../option";
import { Menu, type MenuTriggerProps } from "../overlays/menu";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { Field, type FieldProps } from "./field";
import { inputStyles } from "./input-styles";

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: SingleChoiceProps<Value> & FieldProps): ReactNode {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? t("common.choose");
  const items = options.map((option) => ({
    ...option,
    key: String(option.value),
    checked: option === selectedOption,
    onSelect: () => onChange(option.value),
  }));

  function renderTrigger(triggerProps: MenuTriggerProps): ReactNode {
    return (
      <Touchable
        {...triggerProps}
        aria-label={`${field.label}: ${valueText}`}

        style={[inputStyles.box, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text
          color={selectedOption ? "default" : "muted"}
          numberOfLines={1}
          style={inputStyles.value}
        >
          {valueText}
        </Text>
        <View style={inputStyles.trailingIcon}>
          <Icon icon={ChevronDown} />
        </View>
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <Menu
        label={field.label}
        items={items}
        placement="bottom-start"
        renderTrigger={renderTrigger}
      />
    </Field>
  );
}
