/** An evenly coiled gut, in a 100 by 100 view box. */
export const LOGO_PATH = 'M68 26 H37 a8 8 0 0 0 0 16 H63 a8 8 0 0 1 0 16 H37 a8 8 0 0 0 0 16 H68';
export const LOGO_STROKE_WIDTH = 8;
