import { useState } from "react";

export interface PreviewLoad {
  status: "loading" | "loaded" | "failed";
  /** Increases with each retry. As the image's key, it starts a new request. */
  attempt: number;
  handleLoad: () => void;
  handleError: () => void;
  retry: () => void;
}

/** Tracks the loading of the image at `url`, and starts over when `url` changes. */
export function usePreviewLoad(url: string): PreviewLoad {
  const [result, setResult] = useState<{ url: string; status: "loaded" | "failed" } | null>(null);
  const [attempt, setAttempt] = useState(0);
  return {
    status: result?.url === url ? result.status : "loading",
    attempt,
    handleLoad: () => setResult({ url, status: "loaded" }),
    handleError: () => setResult({ url, status: "failed" }),
    retry: () => {
      setResult(null);
      setAttempt(attempt + 1);
    },
  };
}
