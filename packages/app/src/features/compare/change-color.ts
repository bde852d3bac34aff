/** Outlines changed regions. It is not among the colours offered for marks. */
export const CHANGE_COLOR = "#d926b8";
