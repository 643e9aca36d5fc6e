import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { SheetModal } from '../common/SheetModal';
import { getCategoryIconColor } from '../places/categoryAppearance';
import type { MapPin } from './mapTypes';

/** Fills the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 20;

interface PinListProps {
  pins: readonly MapPin[];
  onSelect: (pin: MapPin) => void;
  onClose: () => void;
}

function sortPinsByLabel(pins: readonly MapPin[]): MapPin[] {
  const collator = new Intl.Collator('en-NZ');
  return [...pins].sort((first, second) => collator.compare(first.label, second.label));
}

function PinList({ pins, onSelect, onClose }: PinListProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const sortedPins = useMemo(() => sortPinsByLabel(pins), [pins]);

  function selectPin(pin: MapPin): void {
    onClose();
    onSelect(pin);
  }

  return (
    <BottomSheetFlatList
      testID="pinList"
      role="radiogroup"
      aria-modal
      onAccessibilityEscape={onClose}
      data={sortedPins}
      keyExtractor={(pin) => pin.id}
      renderItem={({ item: pin }) => (
        <OptionRow
          label={pin.label}
          iconName={pin.iconName}
          iconColor={getCategoryIconColor(pin, theme)}
          onPress={() => selectPin(pin)}
        />
      )}
      ListHeaderComponent={
        <AppText role="heading" variant="section" style={styles.title}>
          {formatCount(pins.length, 'place')}
        </AppText>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
    />
  );
}

/** Lists `pins` by name. It reaches pins that share a position, and needs no gesture from a screen reader user. */
export function PinListSheet({ isOpen, ...listProps }: PinListProps & { isOpen: boolean }) {
  return (
    <SheetModal isOpen={isOpen} onClose={listProps.onClose}>
      <PinList {...listProps} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.section, paddingTop: 4 },
  title: { marginBottom: SPACING.gap },
});
