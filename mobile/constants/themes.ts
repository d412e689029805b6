import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, type Scheme } from './palettes';

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = palettes[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.action,
      onPrimary: palette.onAction,
      background: palette.screen,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.second,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.bad,
      backdrop: palette.backdrop,
      shadow: 'transparent',
    },
  };
}

function navigationTheme(scheme: Scheme): Theme {
  const palette = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.action,
      background: palette.screen,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.bad,
    },
  };
}

export const themes = {
  light: { paper: paperTheme('light'), navigation: navigationTheme('light') },
  dark: { paper: paperTheme('dark'), navigation: navigationTheme('dark') },
};
