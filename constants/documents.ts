/** A4, in points. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const PAGE_MARGIN = 36;

/** The cover, a strip of three and a page of six. More would make the file too large to e-mail. */
export const MAX_PARTICULARS_PHOTOS = 10;
