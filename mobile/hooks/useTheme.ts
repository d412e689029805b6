import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from '@/mobile/constants/palettes';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

export const usePalette = () => palettes[useScheme()];

/** Makes a hook that returns these styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
