import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { SyncIndicator } from '../components/sync/SyncIndicator';
import { Feather } from '../constants/iconSets';
import { FONT_FAMILIES, RADII } from '../constants/theme';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';

const TAB_ICON_NAMES: Record<string, keyof typeof Feather.glyphMap> = {
  Home: 'home',
  Map: 'map',
  MyList: 'check-square',
  Trip: 'send',
  Profile: 'user',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  function selectTab(routeKey: string, routeName: string): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View>
      <SyncIndicator />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const label = descriptors[key]?.options.title ?? name;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(key, name)}
              style={styles.tab}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Feather
                  aria-hidden
                  name={TAB_ICON_NAMES[name]}
                  size={22}
                  color={isSelected ? colors.primary : colors.textSecondary}
                />
              </View>
              <AppText
                variant="pill"
                color={isSelected ? 'primaryText' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
                style={!isSelected && styles.unselectedLabel}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  tile: {
    width: 48,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.primaryTint },
  unselectedLabel: { fontFamily: FONT_FAMILIES.medium },
}));
