import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Colors } from './themes';
import { useTheme } from './useTheme';

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(defineStyles(LIGHT_THEME.colors)),
    dark: StyleSheet.create(defineStyles(DARK_THEME.colors)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useTheme().name];
  };
}
