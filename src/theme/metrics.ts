export const SCREEN_MARGIN = 20;
export const CARD_RADIUS = 16;
export const CARD_SHADOW = '0 6px 16px rgba(7, 25, 82, 0.09)';
export const CONTROL_RADIUS = 14;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
