/** A payment card with a pulse running through it, as strokes on a square of 64. */
export const MARK_PATH =
  'M19 17h26a7 7 0 0 1 7 7v16a7 7 0 0 1-7 7H19a7 7 0 0 1-7-7V24a7 7 0 0 1 7-7zM12 32h12l4.5-7 7 14 4.5-7h12';
export const MARK_STROKE = 3.5;
