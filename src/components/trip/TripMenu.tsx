import type { Trip } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { ActionSheet } from '../common/ActionSheet';
import { PillButton } from '../common/PillButton';

interface TripMenuProps {
  trip: Trip;
  onReplaceLink: () => void;
}

export function TripMenu({ trip, onReplaceLink }: TripMenuProps) {
  const navigation = useNavigation();
  const { trips } = useServices();
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  async function stopTrip(): Promise<void> {
    const linkMessage = isOnline
      ? 'Your link will stop working for everyone.'
      : 'You’re offline, so your link stays live until this phone reconnects.';
    const isConfirmed = await requestConfirmation({
      title: 'Stop this trip?',
      message: `${linkMessage} The trip moves to Past trips and can’t be restarted.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (isConfirmed) await trips.stopTrip(trip.id);
  }

  return (
    <>
      <PillButton
        label="Manage"
        accessibilityLabel="Manage trip"
        tone="overlay"
        iconName="settings-sharp"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title="Manage your trip"
        onClose={() => setIsOpen(false)}
        actions={[
          {
            title: 'See what followers see',
            iconName: 'eye',
            tone: 'success',
            onPress: () => navigation.navigate('FollowTrip', { token: trip.shareToken }),
          },
          {
            title: 'Rename trip',
            iconName: 'pencil',
            tone: 'violet',
            onPress: () => navigation.navigate('RenameTrip', { tripId: trip.id, title: trip.title }),
          },
          {
            title: 'Replace link',
            subtitle: isOnline ? 'If it has reached the wrong people' : 'Needs a connection',
            iconName: 'link',
            tone: 'info',
            onPress: onReplaceLink,
          },
          {
            title: 'Stop trip',
            subtitle: 'Ends the link, keeps your feed',
            iconName: 'stop-circle',
            tone: 'error',
            onPress: () => void stopTrip().catch(showError),
          },
        ]}
      />
    </>
  );
}
