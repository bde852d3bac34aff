import { getBoardPath, getProjectPath } from "@cropmark/contract/app-paths";
import type { ProjectInput } from "@cropmark/contract/projects/schemas";
import { isEqual } from "es-toolkit/predicate";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/layout/form-screen";
import { Banner } from "@/components/ui/status/banner";
import { createId } from "@/data/create-id";
import { useApi } from "@/data/data-context";
import { useFormSubmit } from "@/data/use-form-submit";
import { hasFinePointer } from "@/device/pointer";
import { useStartUploads } from "@/features/files/uploads/use-start-uploads";
import { useIsOnline } from "@/features/offline/use-is-online";
import { FilesField, getFilesError, type ListedFile } from "./files-field";
import { ProjectFields, useProjectForm } from "./project-fields";

function suggestProjectName(fileName: string): string {
  return fileName.replace(/\.\w+$/, "");
}

export function NewProjectScreen({ workspaceId }: { workspaceId: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const isOnline = useIsOnline();
  const form = useProjectForm();
  const { isSubmitted } = useFormState({ control: form.control });
  const [files, setFiles] = useState<ListedFile[]>([]);
  // Every attempt uses this key, so a retry after a lost response cannot create a second project.
  const [projectId] = useState(createId);
  const startUploads = useStartUploads(projectId);

  function updateFiles(nextFiles: ListedFile[]): void {
    setFiles(nextFiles);
    if (nextFiles[0] && form.getValues("name") === "") {
      form.setValue("name", suggestProjectName(nextFiles[0].name), { shouldValidate: isSubmitted });
    }
  }

  async function saveProject(body: ProjectInput): Promise<void> {
    const input = { params: { id: workspaceId }, body };
    const project = await api.call("createProject", input, { idempotencyKey: projectId });
    // A replayed response holds the details of the first attempt, which may have been edited since.
    if (!isEqual(project, { ...project, ...body })) {
      await api.call("updateProject", { params: { id: projectId }, body });
    }
  }

  const { submit, isSubmitting, isDirty, errorMessage } = useFormSubmit(form, async (details) => {
    if (getFilesError(files)) {
      // The keyboard would cover the error.
      Keyboard.dismiss();
      return;
    }
    await saveProject(details);
    startUploads(files);
    router.replace(getProjectPath({ projectId }));
  });

  return (
    <FormScreen
      title={t("projects.create.title")}
      backHref={getBoardPath(workspaceId)}
      hasUnsavedChanges={isDirty || files.length > 0}
      maxWidth={640}
      errorMessage={errorMessage}
      footer={
        <Button
          variant="primary"
          label={t("projects.create.submit")}
          loading={isSubmitting}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      {!isOnline && <Banner tone="warning" message={t("offline.uploadNeedsConnection")} />}
      <ProjectFields control={form.control} autoFocus={hasFinePointer} onSubmit={submit}>
        <FilesField
          files={files}
          onChange={updateFiles}
          error={isSubmitted ? getFilesError(files) : undefined}
        />
      </ProjectFields>
    </FormScreen>
  );
}
