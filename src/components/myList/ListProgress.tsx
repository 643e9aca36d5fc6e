import { calculateListProgress, type ListItem } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useParkProgress } from '../../hooks/list/useListItems';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function ListProgress({ items }: { items: ListItem[] }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { doneCount, totalCount, percent } = calculateListProgress(items);
  const parks = useParkProgress();
  const parkCountLabel = `${parks.doneCount} of ${parks.totalCount}`;

  return (
    <View style={styles.row}>
      <GradientCard
        gradient="list"
        accessible
        aria-label={`${doneCount} of ${totalCount} done, ${percent}%`}
        style={styles.listCard}
      >
        <AnimatedCircularProgress
          size={66}
          width={7}
          fill={percent}
          rotation={0}
          lineCap="round"
          duration={isMotionReduced ? 0 : DURATIONS_MS.normal}
          tintColor={colors.onAccent}
          backgroundColor={colors.highlight}
        >
          {() => (
            <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.1}>
              {percent}%
            </AppText>
          )}
        </AnimatedCircularProgress>
        <AppText variant="section" color="onAccent" maxFontSizeMultiplier={1.4} style={styles.listCount}>
          {`${doneCount} of ${totalCount}\n`}
          <AppText variant="secondary" color="onAccent" maxFontSizeMultiplier={1.4}>
            done
          </AppText>
        </AppText>
      </GradientCard>
      <Touchable
        aria-label={`Parks Visited: ${parkCountLabel}`}
        accessibilityHint="Opens your passport"
        onPress={() => navigation.navigate('Passport')}
        style={styles.parksButton}
      >
        <GradientCard gradient="parks" style={styles.parksCard}>
          <Icon name="leaf" color="onAccent" />
          <AppText variant="section" color="onAccent" maxFontSizeMultiplier={1.4}>
            {parkCountLabel}
          </AppText>
          <AppText variant="secondary" color="onAccent" maxFontSizeMultiplier={1.4}>
            Parks Visited
          </AppText>
        </GradientCard>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  listCard: {
    flexGrow: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 6,
  },
  listCount: { flexShrink: 1, lineHeight: 21 },
  parksButton: { flexGrow: 2 },
  parksCard: { flexGrow: 1, justifyContent: 'center', paddingLeft: 14, paddingRight: 6 },
});
