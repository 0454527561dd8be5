/** In points. Android's print API takes only integers, so A4 is rounded. */
export const PAPER_DIMENSIONS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** In points, on all four sides. */
export const PAGE_MARGIN = 48;
