import { StyleSheet } from 'react-native';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';

export function PostPlaceLink({ placeId }: { placeId: string }) {
  const place = usePlace(placeId);
  const openPlace = useOpenPlace();
  if (!place) return <Pill tone="neutral" iconName="location" label="No longer in the guide" />;
  return (
    <PillButton
      iconName="location"
      trailingIconName="chevron-forward"
      label={place.name}
      onPress={() => openPlace(placeId)}
      style={styles.link}
    />
  );
}

// The touch target is taller than the pill, and overlaps the card's spacing.
const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -9 } });
