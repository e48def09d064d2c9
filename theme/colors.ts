export const brand = { ink: '#123B32', accent: '#FFB938', white: '#FFFFFF' } as const;

export const lightColors = {
  background: '#FFFFFF',
  tint: '#F2F7F5',
  tintStrong: '#E3EDE9',
  /** A faint accent, behind what needs attention. */
  wash: '#FFF3DA',
  line: '#DCE5E2',
  lineStrong: '#7E958F',
  text: '#123B32',
  secondary: '#4F6B64',
  link: '#123B32',
  error: '#B3261E',
  errorWash: '#FCEEED',
  /** Accent is a fill under `onAccent`, never text on white. */
  accent: brand.accent,
  onAccent: brand.ink,
  /** A selected chip, a toast, a strong button. */
  strong: '#123B32',
  onStrong: '#FFFFFF',
  /** The ink band at the top of a listing, dark in both themes. */
  hero: '#123B32',
  onHero: brand.white,
  onHeroSecondary: '#C4D6D1',
  scrim: '#04140F',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: brand.ink,
  tint: '#0E3029',
  tintStrong: '#0A2620',
  wash: '#344A2E',
  line: '#35584F',
  lineStrong: '#7E9A93',
  text: brand.white,
  secondary: '#BDD1CB',
  link: brand.accent,
  error: '#FFB4AB',
  errorWash: '#43302B',
  strong: brand.white,
  onStrong: brand.ink,
  hero: '#0A2620',
};
