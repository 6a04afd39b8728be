export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 16, pill: 24 };
export const MIN_TOUCH_SIZE = 48;
