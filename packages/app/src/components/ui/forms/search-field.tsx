import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../icon-button";
import { TextField, type TextFieldProps } from "./text-field";

/** A TextField with a clear button. `label` is its accessible name and default placeholder. */
export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton icon={X} label={t("common.clear")} onPress={() => onChangeText?.("")} />
        )
      }
      {...props}
    />
  );
}
