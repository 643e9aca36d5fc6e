import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Scrim } from '../common/Scrim';
import { Touchable } from '../common/Touchable';
import { Illustration } from '../places/Illustration';

/** The height of the picture below the status bar. */
export const HOME_HERO_HEIGHT = 252;
const SEARCH_BAR_HEIGHT = 52;

export function HomeHero() {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  return (
    <View>
      <View style={[styles.picture, { height: HOME_HERO_HEIGHT + insets.top, paddingTop: insets.top + 4 }]}>
        <Illustration illustrationId={isDark ? 'lake-tekapo' : 'aoraki-mount-cook'} />
        <Scrim edge="top" height="45%" />
        <Scrim height="52%" />
        <View style={styles.brandRow}>
          <View style={styles.brand}>
            <BrandMark size={26} />
            <AppText variant="section" color="onAccent" maxFontSizeMultiplier={1.3}>
              Fantail
            </AppText>
          </View>
          <IconButton
            iconName="car"
            accessibilityLabel="Find My Car"
            variant="overlay"
            onPress={() => navigation.navigate('FindMyCar')}
          />
        </View>
        <View>
          <AppText variant="item" color="onAccent" maxFontSizeMultiplier={1.4}>
            Kia ora
          </AppText>
          <AppText role="heading" variant="display" color="onAccent">
            Where to next?
          </AppText>
        </View>
      </View>
      <Touchable
        aria-label="Search places and things to do"
        onPress={() => navigation.navigate('Search', { shouldFocusQuery: true })}
        style={styles.searchBar}
      >
        <Icon name="search" />
        <AppText
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={styles.searchLabel}
        >
          Search places and things to do
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SEARCH_BAR_HEIGHT / 2 + SPACING.gap,
  },
  brandRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // A tall status bar moves the name onto the brightest part of the sky.
  brand: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 12,
    paddingRight: 15,
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
  searchBar: {
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -SEARCH_BAR_HEIGHT / 2,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  searchLabel: { flex: 1 },
}));
