/** Whether the primary input is a mouse or trackpad. Phones and tablets are laid out for touch. */
export const hasFinePointer: boolean = false;
