export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 12;
export const SHEET_RADIUS = 20;
export const TOUCH_SIZE = 44;
