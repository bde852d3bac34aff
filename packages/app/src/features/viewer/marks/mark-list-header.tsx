import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ListFilter from "lucide-react-native/icons/list-filter";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Menu } from "@/components/ui/overlays/menu";
import { Badge } from "@/components/ui/status/badge";
import { Chip } from "@/components/ui/status/chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIdentity } from "@/data/data-context";
import { isDrawn } from "@/features/canvas/marks/canvas-mark";
import { MARK_FILTERS } from "../review/mark-filters";
import { useReview } from "../review/review-context";

const PAGE_CENTER = { x: 0.5, y: 0.5 };

/** The list's title and actions. In a sheet, the title opens and collapses it. */
export function MarkListHeader({ isInSheet }: { isInSheet?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { annotations, canComment, draft, placeMark, isListOpen, setIsListOpen, filter } =
    useReview();
  const count = annotations.filter(isDrawn).length;
  const hasUnread = annotations.some((item) => item.isUnread || item.unreadReplyCount > 0);
  const title = (
    <>
      <Text weight="semibold" headingLevel={isInSheet ? undefined : 2}>
        {t("viewer.list.title")}
      </Text>
      <Badge count={count} tone={hasUnread ? "accent" : "neutral"} />
    </>
  );
  return (
    <View style={[styles.header, !isInSheet && styles.divided]}>
      {isInSheet ? (
        <Touchable
          aria-label={t("viewer.list.toggle", { total: count })}
          aria-expanded={isListOpen}
          feedback="fade"
          onPress={() => setIsListOpen(!isListOpen)}
          style={styles.title}
        >
          {title}
          <Icon icon={isListOpen ? ChevronDown : ChevronUp} />
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      {annotations.length > 0 && (!isInSheet || isListOpen || filter !== "all") && <FilterMenu />}
      {canComment ? (
        <IconButton
          icon={Plus}
          label={t("viewer.draft.title")}
          shortcut="c"
          disabled={draft !== null}
          onPress={() => placeMark({ shape: "pin", geometry: PAGE_CENTER })}
        />
      ) : (
        <View style={styles.readOnly}>
          <Chip label={t("viewer.list.viewOnly")} />
        </View>
      )}
    </View>
  );
}

function FilterMenu(): ReactNode {
  const { t } = useTranslation();
  const { proof, filter, setFilter } = useReview();
  const isMember = useIdentity().kind === "user";
  const filters = MARK_FILTERS.filter(
    (name) => (name !== "teamOnly" || isMember) && (name !== "page" || proof.version.pageCount > 1),
  );
  const filterName = t(`viewer.filters.${filter}`);
  return (
    <Menu
      label={t("viewer.filters.title")}
      items={filters.map((name) => ({
        label: t(`viewer.filters.${name}`),
        checked: name === filter,
        onSelect: () => setFilter(name),
      }))}
      renderTrigger={(props) => (
        <Button
          {...props}
          variant={filter === "all" ? "ghost" : "link"}
          icon={ListFilter}
          label={filterName}
          aria-label={`${t("viewer.filters.title")}: ${filterName}`}
        />
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: { xs: theme.spacing[1], lg: theme.spacing[2] },
  },
  divided: { borderBottomWidth: 1, borderColor: theme.colors.border },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    minHeight: theme.sizes.touchTarget,
    paddingLeft: theme.spacing[4],
  },
  readOnly: { marginHorizontal: theme.spacing[2] },
}));
