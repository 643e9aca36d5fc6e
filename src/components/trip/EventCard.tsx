import { formatEventTime, type TripEvent } from '@fantail/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GRADIENTS, RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PlaceThumbnail } from '../places/PlaceThumbnail';

interface EventCardProps extends PropsWithChildren {
  event: Pick<TripEvent, 'kind' | 'text' | 'occurredAt'>;
  place: { id: string; name: string } | null | undefined;
  /** An image that fills its parent. */
  photo: ReactNode;
  hasOptions?: boolean;
  accessibilityHint: string;
  onPress: (() => void) | undefined;
}

/** One event of a feed. `children` are outside the pressable area. */
export function EventCard({
  event,
  place,
  photo,
  hasOptions,
  accessibilityHint,
  onPress,
  children,
}: EventCardProps) {
  const styles = useStyles();
  const catalogPlace = usePlace(place?.id);
  const now = useCurrentTime();
  const isCheckOff = event.kind === 'check_off';

  const content = (
    <View style={styles.content}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <View style={styles.timeRow}>
            <AppText
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
              style={styles.time}
            >
              {formatEventTime(event.occurredAt, now)}
            </AppText>
            {hasOptions && <Icon name="ellipsis-horizontal" size={16} color="textSecondary" />}
          </View>
          <AppText variant={isCheckOff ? 'item' : 'body'}>
            {isCheckOff
              ? `Checked off ${event.text ?? place?.name ?? 'a place that has left the guide'}`
              : event.text}
          </AppText>
          {place && event.text !== null && (
            <AppText variant="pill" color="primaryText">
              {place.name}
            </AppText>
          )}
        </View>
        {place && !photo && <PlaceThumbnail place={catalogPlace} size={50} />}
      </View>
      {photo && (
        <View style={styles.photo}>
          <Icon name="image-outline" size={28} color="textSecondary" />
          {photo}
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={[styles.marker, isCheckOff && styles.checkOffMarker]}>
        <Icon name={isCheckOff ? 'checkmark' : 'chatbubble'} size={16} color="onAccent" />
      </View>
      <Card style={styles.card}>
        {onPress ? (
          <Touchable accessibilityHint={accessibilityHint} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          content
        )}
        {children}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.gap },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADIENTS.weather[0],
  },
  checkOffMarker: { backgroundColor: GRADIENTS.parks[0] },
  card: { flex: 1, gap: 0, padding: 0 },
  content: { gap: 10, padding: SPACING.gap },
  summary: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  time: { flexShrink: 1 },
  photo: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.inputBackground,
    overflow: 'hidden',
  },
}));
