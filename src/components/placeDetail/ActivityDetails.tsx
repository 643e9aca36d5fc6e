import type { Activity } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Pill } from '../common/Pill';
import { ACTIVITY_APPEARANCES, DIFFICULTY_LABELS } from '../places/activityAppearance';

const CONSERVATION_URL_PATTERN = /^https:\/\/(www\.)?doc\.govt\.nz\//i;

interface ActivityDetailsProps {
  activity: Activity;
  onOpenLink: (url: string) => void;
}

export function ActivityDetails({ activity, onOpenLink }: ActivityDetailsProps) {
  const { description, durationLabel, durationMinutes, difficulty, url } = activity;
  const isDemanding = difficulty === 'advanced' || difficulty === 'expert';
  const isConservationLink = CONSERVATION_URL_PATTERN.test(url ?? '');
  return (
    <>
      <View style={styles.tags}>
        <Pill {...ACTIVITY_APPEARANCES[activity.type]} />
        <Pill tone="neutral" iconName="time" label={durationLabel ?? formatDuration(durationMinutes)} />
        {difficulty && (
          <Pill
            tone={isDemanding ? 'warning' : 'neutral'}
            iconName="trending-up"
            label={DIFFICULTY_LABELS[difficulty]}
          />
        )}
      </View>
      {description ? <AppText>{description}</AppText> : null}
      {url ? (
        <MenuRow
          title={isConservationLink ? 'Check current conditions' : 'More information'}
          subtitle={isConservationLink ? 'Department of Conservation' : undefined}
          iconName={isConservationLink ? 'trail-sign' : 'link'}
          tone="success"
          onPress={() => onOpenLink(url)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
