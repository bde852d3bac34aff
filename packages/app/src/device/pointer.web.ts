export const hasFinePointer: boolean = !window.matchMedia("(pointer: coarse)").matches;
