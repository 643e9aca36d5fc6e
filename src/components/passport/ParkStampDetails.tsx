import type { ListItem, Place } from '@fantail/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useParkProgress } from '../../hooks/list/useListItems';
import { useOpenContribute } from '../../hooks/posts/useOpenContribute';
import { useTrips } from '../../hooks/trips/useTrips';
import { formatShortParkName } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { AnimatedStamp } from './AnimatedStamp';

interface ParkStampDetailsProps {
  park: Place;
  item: ListItem;
  onChangeDate: () => void;
  onClose: () => void;
}

export function ParkStampDetails({ park, item, onChangeDate, onClose }: ParkStampDetailsProps) {
  const { list } = useServices();
  const showError = useErrorToast();
  const openContribute = useOpenContribute();
  const trip = useTrips().trips.find(({ id }) => id === item.tripId);
  // The count is read once, so that it does not drop while the sheet closes after Undo.
  const [{ doneCount, totalCount }] = useState(useParkProgress());

  function addPhoto(): void {
    onClose();
    openContribute(park.id, 'photo');
  }

  function undoCheckOff(): void {
    onClose();
    list.uncheckItem(item.id).catch(showError);
  }

  return (
    <>
      {item.doneAt ? <AnimatedStamp park={park} visitedAt={item.doneAt} /> : null}
      <View style={styles.text}>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {`Park ${doneCount} of ${totalCount}`}
        </AppText>
        <AppText role="heading" variant="heading" color="primary" isCentered>
          {formatShortParkName(park.name)}
        </AppText>
        <AppText isCentered style={styles.message}>
          Stamped in your passport
          {trip && ' and shared on '}
          {trip && <AppText variant="item">{trip.title}</AppText>}.
        </AppText>
      </View>
      <Button label="Add a photo" iconName="camera" onPress={addPhoto} />
      <ButtonRow>
        <Button label="Change date" variant="tinted" onPress={onChangeDate} />
        <Button label="Undo" variant="tinted" onPress={undoCheckOff} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: 2 }, message: { marginTop: 8 } });
