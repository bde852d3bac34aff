export const designTools = {} as const;
