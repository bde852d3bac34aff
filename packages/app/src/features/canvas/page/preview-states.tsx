import type { Page, Version } from "@cropmark/contract/files/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Spinner } from "@/components/ui/status/spinner";
import { Text } from "@/components/ui/text";
import { useIdentity } from "@/data/data-context";
import { getErrorMessage, hasErrorCode } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { downloadVersion } from "@/features/files/download-version";

/** Stands in for the canvas of a version that is still rendering or could not be rendered. */
export function UnrenderedVersion({ version }: { version: Version }): ReactNode {
  const { t } = useTranslation();
  if (version.renderState === "failed") {
    return <PreviewUnavailable versionId={version.id} explanation={version.renderError ?? ""} />;
  }
  return (
    <View role="status" style={styles.pending}>
      <Spinner size="large" decorative />
      <Text variant="heading" style={styles.title}>
        {t("canvas.pending.title")}
      </Text>
      <Text variant="small" color="muted" align="center">
        {t("canvas.pending.message")}
      </Text>
    </View>
  );
}

interface PageQueryStateProps {
  versionId: string;
  query: UseQueryResult<Page>;
  children: (page: Page) => ReactNode;
}

export function PageQueryState({ versionId, query, children }: PageQueryStateProps): ReactNode {
  if (hasErrorCode(query.error, "render_failed")) {
    return <PreviewUnavailable versionId={versionId} explanation={getErrorMessage(query.error)} />;
  }
  const loading = (
    <View style={styles.loading}>
      <Spinner fill size="large" />
    </View>
  );
  return (
    <QueryState query={query} loading={loading}>
      {children}
    </QueryState>
  );
}

interface PreviewUnavailableProps {
  versionId: string;
  /** One sentence for the cause, then one that tells the uploader how to fix it. */
  explanation: string;
}

function PreviewUnavailable({ versionId, explanation }: PreviewUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const isGuest = useIdentity().kind === "guest";
  const cause = explanation.replace(/\. .*/, ".");
  // Fetched again, because a guest gets a `downloadUrl` only once a preview has failed.
  const { data: version } = useApiQuery("getVersion", { params: { id: versionId } });
  const downloadButton = version?.downloadUrl && (
    <Button icon={Download} label={t("canvas.download")} onPress={() => downloadVersion(version)} />
  );
  return (
    <EmptyState
      icon={FileX}
      title={t("canvas.unavailable")}
      message={isGuest ? t("canvas.unavailableForGuest", { cause }) : explanation}
      action={downloadButton}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  loading: { flex: 1, backgroundColor: theme.colors.canvas },
  pending: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[1],
    padding: theme.spacing[6],
  },
  title: { marginTop: theme.spacing[3] },
}));
