export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { pill: 8, input: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  addButton: 60,
  /** Bottom padding that lets scrolled content clear the floating "+" button. */
  addButtonClearance: 104,
  readableWidth: 720,
} as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
