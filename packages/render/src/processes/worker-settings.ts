// Set by the parent, and available only inside a worker process.

function requireVariable(name: string): string {
  const value = process.env[name];
  if (value === undefined) throw new Error(`${name} is not set: this is not a worker process`);
  return value;
}

export function getGhostscriptPath(): string {
  return requireVariable("GHOSTSCRIPT_PATH");
}

/** A private directory that is removed when the process ends. */
export function getScratchDirectory(): string {
  return requireVariable("SCRATCH_DIRECTORY");
}
