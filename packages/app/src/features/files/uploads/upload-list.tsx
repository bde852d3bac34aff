import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { Card } from "@/components/ui/layout/card";
import { Section } from "@/components/ui/layout/section";
import { ProgressBar } from "@/components/ui/status/progress-bar";
import { formatFileSize } from "@/i18n/format";
import { useMutedFailureToasts } from "./failure-toast";
import { PickedFileRow } from "./picked-file-row";
import { cancelUpload, retryUpload, type Upload, useProjectUploads } from "./upload-queue";

export function UploadList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const uploads = useProjectUploads(projectId);
  useMutedFailureToasts(projectId);
  if (uploads.length === 0) return null;
  return (
    <Section title={t("files.upload.list")}>
      <Card>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </Card>
    </Section>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const { fileName: name, sizeBytes } = upload;
  const actions = (
    <>
      {upload.state === "failed" && upload.failure.canRetry && (
        <IconButton
          icon={RotateCw}
          variant="secondary"
          label={t("files.upload.retry", { name })}
          onPress={() => retryUpload(upload)}
        />
      )}
      <IconButton
        icon={X}
        label={t("files.upload.cancel", { name })}
        onPress={() => cancelUpload(upload)}
      />
    </>
  );

  switch (upload.state) {
    case "waiting":
      return <PickedFileRow name={name} detail={t("files.upload.waiting")} actions={actions} />;
    case "failed":
      return <PickedFileRow name={name} error={upload.failure.message} actions={actions} />;
    case "sending": {
      const detail = t("files.upload.progress", {
        sent: formatFileSize(Math.round(upload.progress * sizeBytes)),
        total: formatFileSize(sizeBytes),
      });
      return (
        <PickedFileRow name={name} detail={detail} actions={actions}>
          <ProgressBar value={upload.progress} label={t("files.upload.label", { name })} />
        </PickedFileRow>
      );
    }
  }
}
