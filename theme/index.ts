export { brand, type ColorName } from './colors';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { columnWidth, radius, space, touchTarget, typeScale, type TypeVariant } from './tokens';
