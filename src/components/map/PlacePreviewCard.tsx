import { calculateDistanceKm, type Coordinates, type Place } from '@fantail/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, ROW_LAYOUT, SHADOWS } from '../../constants/theme';
import { useCategory } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';
import { useListItem } from '../../hooks/list/useListItems';
import { useDirections } from '../../hooks/map/useDirections';
import { formatStraightLineDistance } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { formatCategoryAndRegion } from '../places/categoryAppearance';
import { DoneBadge } from '../places/DoneBadge';
import { PlaceThumbnail } from '../places/PlaceThumbnail';

const MAX_FONT_SCALE = 1.3;

interface PlacePreviewCardProps {
  place: Place;
  userLocation: Coordinates | null;
  onClose: () => void;
}

export function PlacePreviewCard({ place, userLocation, onClose }: PlacePreviewCardProps) {
  const category = useCategory(place.categoryId);
  const isCheckedOff = useListItem(place.id)?.state === 'done';
  const openPlace = useOpenPlace();
  const { openPlaceDirections } = useDirections();
  const detailLines = [formatCategoryAndRegion(place, category)];
  if (userLocation) detailLines.push(formatStraightLineDistance(calculateDistanceKm(userLocation, place)));

  useAndroidBack(useIsFocused(), onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${place.name} preview is open below the map`);
  }, [place.name]);

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={`View ${place.name}`}
        accessibilityHint={detailLines.join('. ')}
        onPress={() => openPlace(place.id)}
        style={styles.link}
      >
        <View>
          <PlaceThumbnail place={place} size={84} />
          <View style={styles.badge}>{isCheckedOff && <DoneBadge title={place.name} />}</View>
        </View>
        <View style={styles.text}>
          <AppText variant="item" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {place.name}
          </AppText>
          {detailLines.map((line) => (
            <AppText
              key={line}
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {line}
            </AppText>
          ))}
          <Pill label="View place" trailingIconName="chevron-forward" style={styles.pill} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          iconName="close"
          accessibilityLabel="Close preview"
          variant="plain"
          color="textSecondary"
          onPress={onClose}
        />
        <IconButton
          iconName="navigate"
          accessibilityLabel={`Directions to ${place.name}`}
          size={36}
          onPress={() => openPlaceDirections(place)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: RADII.photo, boxShadow: SHADOWS.floating },
  link: { ...ROW_LAYOUT, flex: 1, padding: 10, paddingRight: 0 },
  badge: { position: 'absolute', left: -4, right: -4, bottom: -2, alignItems: 'center' },
  text: { flex: 1 },
  pill: { marginTop: 6 },
  actions: { justifyContent: 'space-between', padding: 6, paddingLeft: 0 },
});
