import { string } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const THEME_PREFERENCE_QUERY: StoredQuery<ThemePreference> = {
  key: getDeviceKey('themePreference'),
  schema: string().required().oneOf(THEME_PREFERENCES),
};
