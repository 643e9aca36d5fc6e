import { formatAge, formatCoordinates } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADII, ROW_LAYOUT, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useCopyCoordinates } from '../../hooks/map/useCopyCoordinates';
import { formatAccuracy } from '../../services/carSpot/carGuidance';
import type { CarSpot } from '../../services/carSpot/carSpotSchemas';
import { joinDetails, preventLineBreaks } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { PillButton } from '../common/PillButton';
import { RowGroup } from '../common/RowGroup';
import { RowText } from '../common/RowText';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { LocalPhoto } from '../photos/LocalPhoto';

const THUMBNAIL_SIZE = 56;

function CarSpotPhoto({ path }: { path: string }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const height = useWindowDimensions().height * 0.55;
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        <LocalPhoto path={path} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Where you parked">
        <View style={[styles.photo, { height }]}>
          <LocalPhoto path={path} contentFit="contain" accessibilityLabel="Photo of your spot" />
        </View>
        <Button label="Done" variant="tinted" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function CarSpotCard({ spot }: { spot: CarSpot }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const copyCoordinates = useCopyCoordinates();
  const now = useCurrentTime();
  const { note, photoPath, accuracyM, savedAt } = spot;
  const placeholder = photoPath === null ? 'Add a note or photo' : 'Add a note';

  return (
    <RowGroup>
      <View style={[styles.row, styles.detailsRow]}>
        {photoPath === null ? (
          <IconTile iconName="car" size={THUMBNAIL_SIZE} />
        ) : (
          <CarSpotPhoto path={photoPath} />
        )}
        <Touchable
          accessibilityHint="Edits the note and photo"
          onPress={() => navigation.navigate('CarSpotDetails')}
          style={[styles.row, styles.details]}
        >
          <RowText
            title={note || placeholder}
            subtitle={joinDetails(
              `Saved ${formatAge(savedAt, now)}`,
              accuracyM !== null && preventLineBreaks(`within ${formatAccuracy(accuracyM)}`),
            )}
            titleColor={note ? 'text' : 'primaryText'}
            maxFontSizeMultiplier={1.5}
          />
          <Icon name="create-outline" size={18} color="textSecondary" />
        </Touchable>
      </View>
      <View style={[styles.row, styles.coordinatesRow]}>
        <AppText selectable variant="item" maxFontSizeMultiplier={1.5} style={styles.text}>
          {formatCoordinates(spot)}
        </AppText>
        <PillButton
          label="Copy"
          accessibilityLabel="Copy coordinates"
          iconName="copy-outline"
          onPress={() => copyCoordinates(spot)}
        />
      </View>
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: ROW_LAYOUT,
  detailsRow: { alignItems: 'flex-start', paddingVertical: SPACING.gap },
  details: { flex: 1, minHeight: THUMBNAIL_SIZE, gap: 4 },
  coordinatesRow: { paddingVertical: 6 },
  text: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.tile,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  photo: { borderRadius: RADII.card, backgroundColor: colors.inputBackground, overflow: 'hidden' },
}));
