import { DefaultTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { palettes, type Scheme } from './palettes';

// Paper's Babel plugin does not know MD3DarkTheme, so importing that would load all of Paper.
function paperTheme(scheme: Scheme): MD3Theme {
  const palette = palettes[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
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
      surfaceDisabled: palette.border,
      onSurfaceDisabled: palette.quiet,
      elevation: { ...base.colors.elevation, level3: palette.card },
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
