import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatDate, parseDate, toCalendarDate } from "@/i18n/format";
import { useThemeColors } from "@/styles/use-theme-colors";
import { Button } from "../button";
import { Icon } from "../icon";
import { Sheet } from "../overlays/sheet";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { inputStyles } from "./input-styles";

export interface DateInputProps {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  minimumDate?: string;
}

/** Opens the platform's date picker: a system dialog on Android, a calendar in a sheet on iOS. */
export function DateInput({ label, value, onChange, minimumDate }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(() => new Date());
  const earliestDate = minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined;
  const valueText = value ? formatDate(value) : t("common.chooseDate");

  function openPicker(): void {
    const initialDate = value ? parseDate(value) : new Date();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        value: initialDate,
        minimumDate: earliestDate,
        onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      });
    } else {
      setDraftDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  function commitDraftDate(): void {
    onChange(toCalendarDate(draftDate));
    setIsSheetOpen(false);
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={openPicker}
      style={styles.trigger}
    >
      <Text color={value ? "default" : "muted"} style={inputStyles.value}>
        {valueText}
      </Text>
      <View style={inputStyles.trailingIcon}>
        <Icon icon={Calendar} />
      </View>
      <Sheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        footer={<Button variant="primary" label={t("common.done")} onPress={commitDraftDate} />}
      >
        <DateTimePicker
          display="inline"
          value={draftDate}
          minimumDate={earliestDate}
          accentColor={colors.accentText}
          onValueChange={(_event, date) => setDraftDate(date)}
        />
      </Sheet>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    borderRadius: theme.radius.md,
  },
}));
