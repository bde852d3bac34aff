import { getSettingsPath } from "@cropmark/contract/app-paths";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { Text } from "@/components/ui/text";
import { SidebarItem } from "@/shell/sidebar-item";
import { canOpenSection, SECTION_GROUPS, SECTIONS, type SettingsSection } from "./sections";

function listSections(group: SettingsSection["group"], workspace: Workspace): SettingsSection[] {
  return SECTIONS.filter(
    (section) => section.group === group && canOpenSection(section, workspace),
  );
}

/** The phone's list, in which a row pushes its section. */
export function SectionList({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenContent>
      {SECTION_GROUPS.map((group) => (
        <Section key={group} title={t(`settings.groups.${group}`, { name: workspace.name })}>
          <Card>
            {listSections(group, workspace).map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`settings.sections.${name}`)}
                onPress={() => router.push(getSettingsPath(workspace.id, name))}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Card>
        <Row
          icon={ArrowLeftRight}
          title={t("shell.switchWorkspace")}
          onPress={() => router.push("/workspaces")}
        />
      </Card>
    </ScreenContent>
  );
}

interface SectionNavigationProps {
  workspace: Workspace;
  activeName: string;
}

/** The wide layout's list, which stays beside the open section. */
export function SectionNavigation({ workspace, activeName }: SectionNavigationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView role="navigation" aria-label={t("settings.title")}>
      {SECTION_GROUPS.map((group) => (
        <View key={group} style={styles.group}>
          <Text
            variant="caption"
            weight="medium"
            color="muted"
            numberOfLines={1}
            style={styles.groupTitle}
          >
            {t(`settings.groups.${group}`, { name: workspace.name })}
          </Text>
          {listSections(group, workspace).map(({ name, icon }) => (
            <SidebarItem
              key={name}
              role="link"
              aria-current={name === activeName ? "page" : undefined}
              icon={icon}
              label={t(`settings.sections.${name}`)}
              isActive={name === activeName}
              onPress={() => router.setParams({ section: name })}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.spacing[0.5], padding: theme.spacing[2] },
  groupTitle: { paddingHorizontal: theme.spacing[2], paddingVertical: theme.spacing[1.5] },
}));
