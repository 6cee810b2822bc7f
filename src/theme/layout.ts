export const SCREEN_GUTTER = 16;
/** The border and padding of a card. */
export const CARD_INSET = 16;
export const MIN_TOUCH_TARGET = 44;
export const MIN_SCREEN_WIDTH = 320;
/** In a wider window, such as an unfolded phone, the app is a centered column. */
export const MAX_SCREEN_WIDTH = 480;
/** Fits an icon and a label at the tab bar's largest font scale. */
export const TAB_BAR_HEIGHT = 56;
