export const THUMBNAIL_SIZE = 76;
export const ROW_PADDING = 10;
export const ROW_GAP = 10;
