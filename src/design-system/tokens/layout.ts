export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { bar: 4, field: 12, control: 16, card: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
