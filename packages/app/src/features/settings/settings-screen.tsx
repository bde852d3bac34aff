import { getSettingsPath } from "@cropmark/contract/app-paths";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { Redirect, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { ErrorState } from "@/components/ui/status/error-state";
import { useApiQuery, useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useSubscription } from "@/data/use-subscription";
import { useLayoutSize } from "@/styles/use-layout-size";
import { SectionList, SectionNavigation } from "./section-list";
import { canOpenSection, SECTIONS, type SettingsSection } from "./sections";

/** A phone shows the list or one section. A wider window shows both side by side. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { workspaceId, section: sectionName } = useLocalSearchParams<{
    workspaceId: string;
    section?: string;
  }>();
  const isPhone = useLayoutSize() === "phone";
  const { data: workspaces } = useWholeList("listWorkspaces", {});
  const workspaceQuery = useApiQuery(
    "getWorkspace",
    { params: { id: workspaceId } },
    // The list is always cached, so Settings opens without a request, and offline.
    { placeholderData: workspaces?.find(({ id }) => id === workspaceId) },
  );
  const section = SECTIONS.find(({ name }) => name === sectionName);
  useSubscription("workspace", workspaceId);

  if (!section && !isPhone) return <Redirect href={getSettingsPath(workspaceId, "profile")} />;

  function renderContent(workspace: Workspace): ReactNode {
    if (!section) return <SectionList workspace={workspace} />;
    return (
      <View style={styles.split}>
        {!isPhone && (
          <View style={styles.navigation}>
            <SectionNavigation workspace={workspace} activeName={section.name} />
          </View>
        )}
        <View style={styles.detail}>
          <SectionContent section={section} workspace={workspace} />
        </View>
      </View>
    );
  }

  return (
    <Screen>
      <Header
        title={section ? t(`settings.sections.${section.name}`) : t("settings.title")}
        backHref={section && isPhone ? getSettingsPath(workspaceId) : undefined}
      />
      <QueryState query={workspaceQuery}>{renderContent}</QueryState>
    </Screen>
  );
}

function SectionContent({
  section,
  workspace,
}: {
  section: SettingsSection;
  workspace: Workspace;
}): ReactNode {
  const { t } = useTranslation();
  if (canOpenSection(section, workspace)) return <section.Content workspace={workspace} />;
  return (
    <ErrorState
      icon={Lock}
      title={t("errors.forbidden.title")}
      message={t("workspaces.adminsOnly")}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  split: { flex: 1, flexDirection: "row" },
  navigation: { width: 232, borderRightWidth: 1, borderColor: theme.colors.border },
  detail: { flex: 1 },
}));
