import type { Trip } from '@fantail/domain';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCloseScreen } from '../../hooks/common/useCloseScreen';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { IconButton } from '../common/IconButton';

/** Deletes a past trip after confirmation, and then closes its screen. */
export function DeleteTripButton({ trip }: { trip: Trip }) {
  const closeScreen = useCloseScreen();
  const { colors } = useTheme();
  const { trips } = useServices();
  const { showToast, requestConfirmation } = useFeedback();
  const deleteMutation = useMutation({
    mutationFn: () => trips.deleteTrip(trip.id),
    onSuccess() {
      showToast({ message: `Deleted ${trip.title}` });
      closeScreen();
    },
    onError: useErrorToast(),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this trip?',
      message: 'Its updates and photos are removed for good. Your places stay checked off in My List.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  if (deleteMutation.isPending)
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label="Deleting the trip"
        color={colors.primary}
      />
    );
  return (
    <IconButton
      iconName="trash-outline"
      accessibilityLabel="Delete trip"
      onPress={() => void confirmDeletion()}
    />
  );
}
