import type { Column } from "@cropmark/contract/projects/board";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import ImagePlus from "lucide-react-native/icons/image-plus";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Spinner } from "@/components/ui/status/spinner";
import { hasFilters } from "./board-filters";
import { BOARD_PADDING, COLUMN_GAP } from "./board-layout";
import { ColumnHeader } from "./column-header";

interface EmptyBoardProps {
  columns: Column[];
  filters: ProjectFilters;
  /** True while the results for `filters` are still loading. */
  isStale: boolean;
  onChangeFilters: (filters: ProjectFilters) => void;
  onCreateProject: () => void;
}

const scrollContentStyle = { flexGrow: 1 };

/** Explains why there are no cards. Without filters, it also shows the stages' headers. */
export function EmptyBoard({ columns, isStale, ...messageProps }: EmptyBoardProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={scrollContentStyle}>
      {!hasFilters(messageProps.filters) && (
        <View style={styles.stages}>
          {columns.map(({ stage }) => (
            <View key={stage.id} role="region" aria-label={stage.name} style={styles.stage}>
              <ColumnHeader stage={stage} />
            </View>
          ))}
        </View>
      )}
      {isStale ? <Spinner fill /> : <EmptyMessage {...messageProps} />}
    </ScrollView>
  );
}

function EmptyMessage({
  filters,
  onChangeFilters,
  onCreateProject,
}: Omit<EmptyBoardProps, "columns" | "isStale">): ReactNode {
  const { t } = useTranslation();
  if (!hasFilters(filters)) {
    return (
      <EmptyState
        icon={ImagePlus}
        title={t("board.empty.title")}
        message={t("board.empty.message")}
        action={<Button label={t("board.empty.action")} onPress={onCreateProject} />}
      />
    );
  }
  const actions = (
    <>
      {filters.q && filters.status !== "archived" ? (
        <Button
          label={t("board.noMatches.searchArchive")}
          onPress={() => onChangeFilters({ q: filters.q, status: "archived" })}
        />
      ) : null}
      <Button label={t("board.filters.clear")} onPress={() => onChangeFilters({})} />
    </>
  );
  return (
    <EmptyState
      icon={SearchX}
      title={t("board.noMatches.title")}
      message={t(filters.q ? "board.noMatches.searchHint" : "board.noMatches.filterHint")}
      action={actions}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  stages: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: { xs: theme.spacing[2], md: COLUMN_GAP },
    paddingHorizontal: BOARD_PADDING,
  },
  stage: {
    flexGrow: 1,
    flexBasis: 150,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.sidebar,
  },
}));
