export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { plate: 6, input: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, input: 50, button: 52, iconTile: 40 } as const;
