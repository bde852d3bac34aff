import type { Version } from "@cropmark/contract/files/schemas";
import type { ReactNode } from "react";
import { isOpen } from "@/features/canvas/marks/canvas-mark";
import { useAnnotations } from "@/features/feedback/data/use-annotations";

interface OpenFeedbackProps {
  /** Newest first. */
  versions: Version[];
  /** Rendered while loading, and when no version has open annotations. */
  fallback?: ReactNode;
  children: (version: Version, openCount: number) => ReactNode;
}

/** Renders `children` for the newest of `versions` that still has open annotations. */
export function OpenFeedback({ versions, ...props }: OpenFeedbackProps): ReactNode {
  const [version, ...olderVersions] = versions;
  if (!version) return props.fallback;
  return <VersionFeedback {...props} version={version} versions={olderVersions} />;
}

function VersionFeedback({
  version,
  ...props
}: OpenFeedbackProps & { version: Version }): ReactNode {
  const openCount = useAnnotations(version).query.data?.filter(isOpen).length;
  if (openCount === undefined) return props.fallback;
  return openCount === 0 ? <OpenFeedback {...props} /> : props.children(version, openCount);
}
