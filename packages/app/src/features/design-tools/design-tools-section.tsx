import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/data/error-messages";
import { useServerUrl } from "@/data/server-url";
import { copyText } from "@/device/clipboard";
import { saveFile } from "@/device/files/save-file";

/** The build of packages/extension writes these archives to public/extensions. */
const TOOLS = [
  { name: "figma", archiveName: "cropmark-figma.zip" },
  { name: "photoshop", archiveName: "cropmark-photoshop.ccx" },
  { name: "indesign", archiveName: "cropmark-indesign.ccx" },
  { name: "inkscape", archiveName: "cropmark-inkscape.zip" },
] as const;

export function DesignToolsSection(): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const [toolIndex, setToolIndex] = useState(0);
  const { name, archiveName } = TOOLS[toolIndex] ?? TOOLS[0];

  function downloadArchive(): void {
    saveFile({ url: `${serverUrl}/extensions/${archiveName}`, name: archiveName }).catch(
      showErrorToast,
    );
  }

  return (
    <ScreenContent>
      <Section title={t("designTools.title")} description={t("designTools.description")}>
        <SegmentedControl
          label={t("designTools.tool")}
          options={TOOLS.map((tool, index) => ({
            value: index,
            label: t(`designTools.${tool.name}.name`),
          }))}
          value={toolIndex}
          onChange={setToolIndex}
        />
        <Card padded>
          {t(`designTools.${name}.steps`, { returnObjects: true }).map((step, index) => (
            <View key={step} style={styles.step}>
              <Text color="muted">{index + 1}.</Text>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
          <Text variant="small" color="muted">
            {t(`designTools.${name}.requirements`)}
          </Text>
          <Button
            label={t("designTools.download", { name: t(`designTools.${name}.name`) })}
            icon={Download}
            variant="primary"
            onPress={downloadArchive}
            style={styles.download}
          />
        </Card>
      </Section>
      <Section title={t("designTools.signIn")} description={t("designTools.signInDescription")}>
        <Card>
          <Row
            title={t("designTools.serverAddress")}
            description={serverUrl}
            actions={<Button label={t("common.copy")} onPress={() => copyText(serverUrl)} />}
          />
        </Card>
      </Section>
    </ScreenContent>
  );
}

const styles = StyleSheet.create((theme) => ({
  step: { flexDirection: "row", gap: theme.spacing[2] },
  stepText: { flex: 1 },
  download: { alignSelf: { xs: "stretch", md: "flex-start" } },
}));
