import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { setExitWarning } from "@/device/display/exit-warning";

export interface UploadAttempt {
  signal: AbortSignal;
  /** Takes the sent fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface UploadFailure {
  message: string;
  canRetry: boolean;
}

interface UploadTask {
  id: string;
  projectId: string;
  fileName: string;
  sizeBytes: number;
  /** Resolves to null on success. It must not reject. */
  send: (attempt: UploadAttempt) => Promise<UploadFailure | null>;
  /** Called when the upload leaves the queue, by succeeding or by being cancelled. */
  onRemove: () => void;
}

type UploadState =
  | { state: "waiting" }
  | { state: "sending"; progress: number; controller: AbortController }
  | { state: "failed"; failure: UploadFailure };

export type Upload = UploadTask & UploadState;

/** The uploads that have not succeeded. They outlive the screen that started them. */
const useUploadStore = create<Upload[]>(() => []);

function isInProgress(upload: Upload): boolean {
  return upload.state !== "failed";
}

useUploadStore.subscribe((uploads) => setExitWarning(uploads.some(isInProgress)));

export function useProjectUploads(projectId: string): Upload[] {
  return useUploadStore(
    useShallow((uploads) => uploads.filter((upload) => upload.projectId === projectId)),
  );
}

export function useIsUploading(projectId: string): boolean {
  return useUploadStore((uploads) =>
    uploads.some((upload) => upload.projectId === projectId && isInProgress(upload)),
  );
}

function setUploadState(id: string, state: UploadState): void {
  const uploads = useUploadStore.getState();
  useUploadStore.setState(
    uploads.map((upload) => (upload.id === id ? { ...upload, ...state } : upload)),
    true,
  );
}

function removeUpload({ id, onRemove }: Upload): void {
  useUploadStore.setState((uploads) => uploads.filter((upload) => upload.id !== id), true);
  onRemove();
}

/** Uploads run one at a time, so files and versions keep the order in which they were chosen. */
async function sendNextUpload(): Promise<void> {
  const uploads = useUploadStore.getState();
  const nextUpload = uploads.find(({ state }) => state === "waiting");
  if (!nextUpload || uploads.some(({ state }) => state === "sending")) return;

  const { id, send } = nextUpload;
  const controller = new AbortController();
  function setProgress(progress: number): void {
    setUploadState(id, { state: "sending", progress, controller });
  }

  setProgress(0);
  const failure = await send({ signal: controller.signal, onProgress: setProgress });
  if (failure) setUploadState(id, { state: "failed", failure });
  else removeUpload(nextUpload);
  void sendNextUpload();
}

export function enqueueUpload(task: UploadTask): void {
  useUploadStore.setState((uploads) => [...uploads, { ...task, state: "waiting" }], true);
  void sendNextUpload();
}

export function retryUpload({ id }: Upload): void {
  setUploadState(id, { state: "waiting" });
  void sendNextUpload();
}

export function cancelUpload(upload: Upload): void {
  if (upload.state === "sending") upload.controller.abort();
  removeUpload(upload);
}

export function cancelAllUploads(): void {
  useUploadStore.getState().forEach(cancelUpload);
}
