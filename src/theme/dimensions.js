export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {tile: 12, card: 16, sheet: 24, full: 999};

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const OUTLINE_WIDTH = 2;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 200;
