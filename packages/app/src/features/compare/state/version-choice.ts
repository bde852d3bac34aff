import type { Version } from "@cropmark/contract/files/schemas";

type NumberedVersion = Pick<Version, "id" | "number">;

/**
 * Returns `first` and the version `secondId` in version order. When that one is unknown or is
 * `first` itself, a neighbour of `first` replaces it. Returns null for a file with one version.
 */
export function chooseVersions<T extends NumberedVersion>(
  newestFirst: readonly T[],
  { first, secondId }: { first: T; secondId: string | undefined },
): { older: T; newer: T } | null {
  const others = newestFirst.filter(({ id }) => id !== first.id);
  const second =
    others.find(({ id }) => id === secondId) ??
    others.find(({ number }) => number < first.number) ??
    others.at(-1);
  if (!second) return null;
  return second.number < first.number
    ? { older: second, newer: first }
    : { older: first, newer: second };
}
