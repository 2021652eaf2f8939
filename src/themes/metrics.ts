export const SPACING = { tiny: 4, small: 8, medium: 16, large: 24, huge: 40 };
export const RADIUS = { input: 12, card: 20, pill: 999 };

export const BUTTON_HEIGHT = 64;
export const INPUT_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
/** Two panes sit side by side only where each gets this width. */
export const MIN_PANE_WIDTH = 440;
export const PRESSED_OPACITY = 0.65;
