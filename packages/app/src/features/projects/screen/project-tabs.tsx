import type { ProjectTab } from "@cropmark/contract/app-paths";
import type { Project } from "@cropmark/contract/projects/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Tabs } from "@/components/ui/tabs";
import { useLayoutSize } from "@/styles/use-layout-size";
import { useUnreadCounts } from "../use-unread-counts";
import { StatusSummary } from "./status-summary";

const TABS: ProjectTab[] = ["files", "discussion", "activity"];

export function parseProjectTab(value: string | undefined): ProjectTab {
  return TABS.find((tab) => tab === value) ?? "files";
}

/** The tabs with the project's status beside them where there is room. */
export function ProjectTabs({ project, tab }: { project: Project; tab: ProjectTab }): ReactNode {
  const { t } = useTranslation();
  const isPhone = useLayoutSize() === "phone";
  const { filesCount, discussionCount } = useUnreadCounts(project.id);
  const badgeCounts = { files: filesCount, discussion: discussionCount, activity: 0 };
  return (
    <View style={styles.bar}>
      <Tabs
        label={t("projects.tabs.label")}
        options={TABS.map((value) => ({
          value,
          label: t(`projects.tabs.${value}`),
          badgeCount: badgeCounts[value],
        }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value, comment: undefined })}
      />
      {!isPhone && <StatusSummary project={project} />}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: { xs: "column", md: "row" } } });
