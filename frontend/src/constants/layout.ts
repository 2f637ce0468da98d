export const SCREEN_PADDING = 20;
export const MIN_TOUCH_SIZE = 44;
export const CARD_RADIUS = 20;
export const HEADER_RADIUS = 32;
export const PILL_RADIUS = 999;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
