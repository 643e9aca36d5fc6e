import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Notice } from '../common/Notice';
import { TripTitleForm } from './TripTitleForm';

/** With `isFollowedByUpdate`, the screen stays open after the start and continues with the update form. */
export function StartTripForm({ isFollowedByUpdate = false }: { isFollowedByUpdate?: boolean }) {
  const { device, trips } = useServices();
  const isOnline = useIsOnline();
  // One id serves every attempt, so a retry after a timeout finds the trip that the first attempt created.
  const [tripId] = useState(() => device.createUuid());
  return (
    <TripTitleForm
      submitLabel={isFollowedByUpdate ? 'Start trip and continue' : 'Start trip'}
      isDisabled={!isOnline}
      shouldCloseOnSave={!isFollowedByUpdate}
      onSave={(title) => trips.startTrip(tripId, title)}
    >
      <Notice
        tone={isOnline ? 'info' : 'warning'}
        iconName={isOnline ? 'cellular' : 'cloud-offline'}
        title={isOnline ? 'Start while you have signal' : 'You’re offline'}
        message="Starting a trip needs a connection. After that, anything you share without signal is sent when you’re back in range."
      />
      <Notice
        tone="success"
        iconName="lock-closed"
        title="Only what you share"
        message="People with your link see your name, your check-offs and your updates. They never see your GPS position."
      />
    </TripTitleForm>
  );
}
