import {
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Screen } from '../common/Screen';
import { COLLAPSED_HEADER_HEIGHT, CollapsingHeader } from './CollapsingHeader';

/** The height of the strip of the hero that the sheet covers. */
export const SHEET_OVERLAP = RADII.photo;
/** The header turns opaque when the sheet is this close to it. */
const COLLAPSE_MARGIN = 8;
const PARALLAX_FACTOR = 0.5;

export interface HeroLayoutHandle {
  /** Scrolls until `section`, a descendant of the sheet, is directly under the header. */
  scrollToSection(section: View | null): void;
}

interface HeroLayoutProps extends PropsWithChildren {
  ref: Ref<HeroLayoutHandle>;
  title: string;
  hero: ReactNode;
  heroHeight: number;
  footer: ReactNode;
  onShare?: () => void;
}

/** A screen whose `children` scroll on a sheet over a picture, under a header that turns opaque. */
export function HeroLayout({ ref, title, hero, heroHeight, footer, onShare, children }: HeroLayoutProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - SHEET_OVERLAP - COLLAPSED_HEADER_HEIGHT - useSafeAreaInsets().top;

  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const sheetRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    scrollToSection(section) {
      if (!sheetRef.current) return;
      section?.measureLayout(sheetRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: collapseOffset + top, animated: false }),
      );
    },
  }));

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  useAnimatedReaction(
    () => scrollOffset.get() > collapseOffset - COLLAPSE_MARGIN,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(setIsCollapsed, isPastThreshold);
    },
  );

  const heroStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    // A negative offset is the iOS bounce, in which the picture grows to fill the gap above it.
    if (offset < 0) return { transform: [{ translateY: offset / 2 }, { scale: 1 - offset / heroHeight }] };
    const translateY = isMotionReduced ? 0 : Math.min(offset, heroHeight) * PARALLAX_FACTOR;
    return { transform: [{ translateY }, { scale: 1 }] };
  });

  return (
    <Screen hasLightStatusBar={!isCollapsed}>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      >
        <Animated.View style={[{ height: heroHeight }, heroStyle]}>{hero}</Animated.View>
        <View ref={sheetRef} style={styles.sheet}>
          {children}
        </View>
      </Animated.ScrollView>
      {footer}
      <CollapsingHeader title={title} isCollapsed={isCollapsed} onShare={onShare} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    gap: SPACING.gap,
    marginTop: -SHEET_OVERLAP,
    paddingVertical: SPACING.section,
    borderTopLeftRadius: RADII.photo,
    borderTopRightRadius: RADII.photo,
    backgroundColor: colors.background,
  },
}));
