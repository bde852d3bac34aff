import { t } from "i18next";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Field } from "@/components/ui/forms/field";
import { FilePicker } from "@/components/ui/forms/file-picker";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Card } from "@/components/ui/layout/card";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { createId } from "@/data/create-id";
import type { PickedFile } from "@/device/files/file-picker";
import { useDroppedFiles, usePastedFiles } from "@/device/files/file-transfer";
import { hasFinePointer } from "@/device/pointer";
import { findFileProblem } from "@/features/files/uploads/file-problems";
import { PickedFileRow } from "@/features/files/uploads/picked-file-row";
import { formatFileSize } from "@/i18n/format";

export interface ListedFile extends PickedFile {
  key: string;
}

interface FilesFieldProps {
  files: ListedFile[];
  onChange: (files: ListedFile[]) => void;
  error: string | undefined;
}

export function getFilesError(files: PickedFile[]): string | undefined {
  if (files.length === 0) return t("projects.create.filesRequired");
  return files.some(findFileProblem) ? t("projects.create.filesInvalid") : undefined;
}

export function FilesField({ files, onChange, error }: FilesFieldProps): ReactNode {
  const dropZoneRef = useRef<View>(null);

  function addFiles(addedFiles: PickedFile[]): void {
    onChange([...files, ...addedFiles.map((file) => ({ ...file, key: createId() }))]);
  }
  const isDragOver = useDroppedFiles(dropZoneRef, addFiles);
  usePastedFiles(addFiles);

  function renderDropZone(props: TouchableProps): ReactNode {
    return (
      <Touchable
        {...props}
        style={[
          styles.dropZone,
          error !== undefined && styles.invalid,
          isDragOver && styles.dragOver,
        ]}
      >
        <Icon icon={Upload} size={20} />
        <Text align="center">
          <Text weight="medium" color="accent">
            {t("files.choose")}
          </Text>
          {hasFinePointer && ` ${t("files.dropHint")}`}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t("files.formats")}
        </Text>
      </Touchable>
    );
  }

  function renderFile(file: ListedFile): ReactNode {
    return (
      <PickedFileRow
        key={file.key}
        name={file.name}
        detail={formatFileSize(file.sizeBytes)}
        error={findFileProblem(file)}
        actions={
          <IconButton
            icon={X}
            label={t("files.remove", { name: file.name })}
            onPress={() => onChange(files.filter((other) => other !== file))}
          />
        }
      />
    );
  }

  return (
    <Field label={t("files.title")} error={error}>
      <View ref={dropZoneRef} style={styles.content}>
        <FilePicker
          label={t("files.add")}
          multiple
          onPick={addFiles}
          renderTrigger={renderDropZone}
        />
        {files.length > 0 && <Card>{files.map(renderFile)}</Card>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing[2] },
  dropZone: {
    alignItems: "center",
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[6],
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: theme.radius.md,
    borderColor: theme.colors.borderInput,
  },
  invalid: { borderColor: theme.colors.danger },
  dragOver: { borderColor: theme.colors.accentText, backgroundColor: theme.tones.accent.fill },
}));
