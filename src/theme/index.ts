export { type ColorName, fixedColors, type Tone } from './colors';
export { radii, sizes, spacing, type SpacingName } from './metrics';
export { buildStylesByKey, createThemedStyles, ThemeContext, themes, useTheme } from './theme';
export { fontAssets, fonts, type TextVariant, typography } from './typography';
