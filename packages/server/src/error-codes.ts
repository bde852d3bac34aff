export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}

/** A `catch` handler for a file that another process may have removed. */
export function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, ["ENOENT"])) return null;
  throw error;
}
