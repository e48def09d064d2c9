import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeChoice } from '../data/themeChoice';
import { darkColors, lightColors } from './colors';

const light = { dark: false, colors: lightColors };
const dark = { dark: true, colors: darkColors };

const ThemeContext = createContext(light);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const system = useColorScheme();
  const scheme = choice === 'system' ? system : choice;
  return <ThemeContext value={scheme === 'dark' ? dark : light}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
