/** Halves go up. Adding 0 turns −0 into 0. */
export const toTenth = (value: number) => Math.round(value * 10) / 10 + 0;

/** Removes floating-point dust, so that numbers equal on paper compare equal: 4.1 × 1.15 is 4.715. */
export const tidy = (value: number) => Math.round(value * 1e9) / 1e9;
