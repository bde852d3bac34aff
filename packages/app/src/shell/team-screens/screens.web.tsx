import { ConnectionError } from "@cropmark/client/errors";
import { type ComponentType, createElement, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { Spinner } from "@/components/ui/status/spinner";
import { QueryError } from "@/data/query-state";

type Chunk = typeof import("./chunk");

// React.lazy would suspend once per screen, and React holds each fallback for at least 300 ms.
const useChunkStore = create<{ chunk?: Chunk; error?: Error }>(() => ({}));

async function loadChunk(): Promise<void> {
  try {
    useChunkStore.setState({ chunk: await import("./chunk") });
  } catch (error) {
    useChunkStore.setState({ error: new ConnectionError(error) });
  }
}

function createLazyScreen<Props extends object>(
  selectScreen: (chunk: Chunk) => ComponentType<Props>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactNode {
    const { chunk, error } = useChunkStore();
    useEffect(() => {
      if (!chunk) void loadChunk();
    }, [chunk]);

    if (chunk) return createElement(selectScreen(chunk), props);
    // A new release may have replaced the chunk, so a retry reloads the page.
    return error ? (
      <QueryError error={error} onRetry={() => window.location.reload()} />
    ) : (
      <Spinner fill />
    );
  };
}

export const BoardScreen = createLazyScreen((chunk) => chunk.BoardScreen);
export const NewProjectScreen = createLazyScreen((chunk) => chunk.NewProjectScreen);
export const NotificationsScreen = createLazyScreen((chunk) => chunk.NotificationsScreen);
export const ProjectScreen = createLazyScreen((chunk) => chunk.ProjectScreen);
export const ReportScreen = createLazyScreen((chunk) => chunk.ReportScreen);
export const SettingsScreen = createLazyScreen((chunk) => chunk.SettingsScreen);
export const ShellLayout = createLazyScreen((chunk) => chunk.ShellLayout);
export const SignedInLayout = createLazyScreen((chunk) => chunk.SignedInLayout);
export const WorkspacePickerScreen = createLazyScreen((chunk) => chunk.WorkspacePickerScreen);
