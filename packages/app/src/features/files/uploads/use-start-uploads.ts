import { useQueryClient } from "@tanstack/react-query";
import { createId } from "@/data/create-id";
import { useApi } from "@/data/data-context";
import { getErrorMessage, hasErrorCode } from "@/data/error-messages";
import { deletePickedCopy, type PickedFile } from "@/device/files/file-picker";
import { invalidateProject } from "@/features/projects/invalidate-project";
import { announceFailure } from "./failure-toast";
import { findFileProblem } from "./file-problems";
import { enqueueUpload, type UploadAttempt, type UploadFailure } from "./upload-queue";

interface FileAttempt extends UploadAttempt {
  file: PickedFile;
  /** The same for every attempt, so a retry after a lost response adds no second version. */
  idempotencyKey: string;
}

function describeFailure(error: unknown): UploadFailure {
  const isFileRefused = hasErrorCode(error, "unsupported_file") || hasErrorCode(error, "too_large");
  return { message: getErrorMessage(error), canRetry: !isFileRefused };
}

/** Returns a function that queues files as new files, or as new versions of `assetId`. */
export function useStartUploads(
  projectId: string,
  assetId?: string,
): (files: PickedFile[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  async function sendFile({
    file,
    onProgress,
    ...options
  }: FileAttempt): Promise<UploadFailure | null> {
    const problem = findFileProblem(file);
    if (problem) return { message: problem, canRetry: false };
    const input = { params: { id: projectId }, fields: assetId ? { assetId } : undefined, file };
    try {
      await api.upload("uploadVersion", input, {
        ...options,
        onProgress: ({ sentBytes, totalBytes }) => onProgress(sentBytes / totalBytes),
      });
    } catch (error) {
      if (!options.signal.aborted) announceFailure(projectId, file.name);
      return describeFailure(error);
    }
    await invalidateProject(queryClient, projectId);
    return null;
  }

  return function startUploads(files): void {
    for (const file of files) {
      const id = createId();
      enqueueUpload({
        id,
        projectId,
        fileName: file.name,
        sizeBytes: file.sizeBytes,
        send: (attempt) => sendFile({ ...attempt, file, idempotencyKey: id }),
        onRemove: () => deletePickedCopy(file),
      });
    }
  };
}
