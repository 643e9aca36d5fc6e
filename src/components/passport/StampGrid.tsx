import { formatNewZealandDate, type PassportStamp } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { Touchable } from '../common/Touchable';
import { ParkStamp } from './ParkStamp';

export function StampGrid({ stamps }: { stamps: PassportStamp[] }) {
  const openPlace = useOpenPlace();
  return (
    <View style={styles.grid}>
      {stamps.map(({ park, visitedAt }) => (
        <Touchable
          key={park.id}
          role="link"
          aria-label={`${park.name}, ${visitedAt ? `stamped ${formatNewZealandDate(visitedAt)}` : 'not visited yet'}`}
          onPress={() => openPlace(park.id)}
          style={styles.cell}
        >
          <ParkStamp park={park} visitedAt={visitedAt} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -6 },
  cell: { width: '33.3%', padding: 6 },
});
