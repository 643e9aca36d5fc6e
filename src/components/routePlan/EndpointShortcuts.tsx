import { getAirportCities, type Coordinates, type RoutePlanSettings } from '@fantail/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useRequestLocation } from '../../hooks/location/useRequestLocation';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

interface EndpointShortcutsProps {
  endpoint: 'start' | 'end';
  /** A location without a name is the device's position. */
  onSelectLocation: (location: Coordinates & { name?: string }) => void;
  onSelectEndKind: (endKind: RoutePlanSettings['endKind']) => void;
}

export function EndpointShortcuts({ endpoint, onSelectLocation, onSelectEndKind }: EndpointShortcutsProps) {
  const { colors } = useTheme();
  const { requestLocation, isLocating } = useRequestLocation();

  async function selectCurrentPosition(): Promise<void> {
    const position = await requestLocation();
    if (position) onSelectLocation(position);
  }

  return (
    <View style={styles.shortcuts}>
      {endpoint === 'start' ? (
        <RowGroup>
          <MenuRow
            title="My current position"
            subtitle={isLocating ? 'Finding you…' : 'Uses GPS, so it works without signal'}
            iconName="locate"
            tone="info"
            trailing={isLocating ? <ActivityIndicator color={colors.primary} /> : undefined}
            onPress={selectCurrentPosition}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <MenuRow
            title="Round trip"
            subtitle="Finish where you started"
            iconName="repeat"
            tone="info"
            onPress={() => onSelectEndKind('roundTrip')}
          />
          <MenuRow
            title="One way"
            subtitle="Finish at the last stop"
            iconName="arrow-forward"
            tone="success"
            onPress={() => onSelectEndKind('lastStop')}
          />
        </RowGroup>
      )}
      <SectionHeader title="Airport cities" iconName="airplane" />
      <View style={styles.cities}>
        <ChipRow>
          {getAirportCities(getRoadGraph()).map((city) => (
            <Chip
              key={city.name}
              label={city.name}
              accessibilityLabel={`${city.name}, airport city`}
              onPress={() => onSelectLocation(city)}
            />
          ))}
        </ChipRow>
      </View>
      <SectionHeader title="Any place" iconName="location" />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: 6, marginBottom: -8 },
  cities: { marginHorizontal: -SPACING.gutter, marginTop: -6 },
});
