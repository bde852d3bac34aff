import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Switch } from "@/components/ui/forms/switch";
import { Section } from "@/components/ui/layout/section";
import { KeptReports } from "./kept-reports";
import type { ReportSelection } from "./use-report-generation";

interface ReportOptionsProps extends ReportSelection {
  isGenerating: boolean;
  onGenerate: (options: { includeInternal: boolean }) => void;
}

export function ReportOptions({
  isGenerating,
  onGenerate,
  ...selection
}: ReportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [includeInternal, setIncludeInternal] = useState(false);
  return (
    <View style={styles.sections}>
      <Section title={t("reports.newReport")}>
        <Switch
          label={t("reports.includeInternal")}
          description={t("reports.includeInternalHint")}
          value={includeInternal}
          onChange={setIncludeInternal}
        />
        <Button
          label={t("reports.generate")}
          loading={isGenerating}
          onPress={() => onGenerate({ includeInternal })}
        />
      </Section>
      <KeptReports {...selection} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ sections: { gap: theme.spacing[6] } }));
