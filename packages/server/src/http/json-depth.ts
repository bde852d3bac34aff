/** JSON.parse takes any depth, but JSON.stringify would overflow the stack. */
export const MAX_JSON_DEPTH = 100;

function isContainer(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

export function isNestedTooDeeply(value: unknown): boolean {
  let containers = [value].filter(isContainer);
  for (let depth = 0; depth < MAX_JSON_DEPTH && containers.length > 0; depth++) {
    containers = containers.flatMap((container) => Object.values(container).filter(isContainer));
  }
  return containers.length > 0;
}
