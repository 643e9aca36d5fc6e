import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';

/** Returns the padding that keeps scrolled content clear of the home indicator. A tab bar already covers it. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return SPACING.section + (isInTab ? 0 : insets.bottom);
}
