import { MAX_PROJECT_NAME_LENGTH, type ProjectFilters } from "@cropmark/contract/projects/schemas";
import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { SearchField } from "@/components/ui/forms/search-field";
import { IconButton } from "@/components/ui/icon-button";
import { Menu } from "@/components/ui/overlays/menu";
import { useUser } from "@/data/session-store";
import { useToday } from "@/device/clock";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { useLayoutSize } from "@/styles/use-layout-size";
import { getFilterGroups } from "./board-filters";
import { BOARD_PADDING } from "./board-layout";

interface BoardToolbarProps {
  filters: ProjectFilters;
  onChange: (filters: ProjectFilters) => void;
}

export function BoardToolbar({ filters, onChange }: BoardToolbarProps): ReactNode {
  const { t } = useTranslation();
  const searchRef = useRef<TextInput>(null);
  const groups = getFilterGroups(filters, { today: useToday(), userId: useUser()?.id });
  const selectedOptions = groups.flat().filter((option) => option.isSelected);
  const menuItems = groups.flatMap((options) =>
    options.map(({ label, description, isSelected, toggle }, index) => ({
      label,
      description,
      checked: isSelected,
      startsGroup: index === 0,
      onSelect: () => onChange({ ...filters, ...toggle }),
    })),
  );
  useShortcuts(t("board.title"), [
    { keys: "/", description: t("board.shortcuts.search"), run: () => searchRef.current?.focus() },
  ]);

  const FilterButton = useLayoutSize() === "phone" ? IconButton : Button;
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            ref={searchRef}
            label={t("board.search")}
            placeholder={t("board.searchPlaceholder")}
            maxLength={MAX_PROJECT_NAME_LENGTH}
            value={filters.q ?? ""}
            onChangeText={(q) => onChange({ ...filters, q })}
          />
        </View>
        <Menu
          label={t("board.filters.title")}
          items={menuItems}
          placement="bottom-start"
          renderTrigger={(props) => (
            <FilterButton
              {...props}
              variant="secondary"
              icon={ListFilter}
              label={t("board.filters.title")}
            />
          )}
        />
      </View>
      {selectedOptions.map(({ label, toggle }) => (
        <Button
          key={label}
          variant="link"
          label={label}
          aria-label={t("board.filters.remove", { name: label })}
          trailingIcon={X}
          onPress={() => onChange({ ...filters, ...toggle })}
          style={styles.selectedFilter}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.spacing[2],
    paddingHorizontal: BOARD_PADDING,
    paddingVertical: theme.spacing[3],
  },
  controls: { flexDirection: "row", gap: theme.spacing[2], width: { xs: "100%", md: 420 } },
  search: { flex: 1 },
  selectedFilter: { backgroundColor: theme.tones.accent.fill },
}));
