import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../../constants/theme';
import { THEME_PREFERENCE_QUERY } from '../../services/preferences/themePreference';
import { useStoredValue } from './useStoredValue';

/** Returns the theme that the user or the system selects, or undefined until the preference has been read. */
export function useAppTheme(): Theme | undefined {
  const systemScheme = useColorScheme();
  const preference = useStoredValue(THEME_PREFERENCE_QUERY);
  if (preference === undefined) return undefined;
  const scheme = preference === null || preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
