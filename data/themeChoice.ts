export const themeLabels = { light: 'Light', dark: 'Dark', system: 'System' } as const;

export type ThemeChoice = keyof typeof themeLabels;
