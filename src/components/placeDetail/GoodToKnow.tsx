import type { Place } from '@fantail/domain';
import { View } from 'react-native';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { formatDuration } from '../../utils/formatters';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { FactRow } from './FactRow';
import { formatMonthRanges } from './formatMonthRanges';
import { MonthStrip } from './MonthStrip';

export function GoodToKnow({ place }: { place: Place }) {
  const park = usePlace(place.parentParkId);
  const openPlace = useOpenPlace();
  const otherNames = place.alternateNames.filter((name) => !place.name.includes(name));
  return (
    <View>
      <SectionHeader title="Good to know" iconName="information-circle" />
      <RowGroup>
        <FactRow
          label="Time to allow"
          value={`About ${formatDuration(place.visitDurationMinutes)}`}
          iconName="time"
          tone="info"
        />
        {place.recommendedMonths.length > 0 && (
          <View>
            <FactRow
              label="Best time to go"
              value={formatMonthRanges(place.recommendedMonths)}
              iconName="calendar"
              tone="primary"
            />
            <MonthStrip months={place.recommendedMonths} />
          </View>
        )}
        {otherNames.length > 0 && (
          <FactRow label="Also known as" value={otherNames.join(', ')} iconName="chatbubbles" tone="violet" />
        )}
        {park && (
          <MenuRow
            title={park.name}
            subtitle="Explore the rest of the park"
            iconName="leaf"
            tone="success"
            onPress={() => openPlace(park.id)}
          />
        )}
      </RowGroup>
    </View>
  );
}
