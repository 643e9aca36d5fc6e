import type { Trip } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { IconButton } from '../common/IconButton';

/** Deletes a past trip after confirmation, and then closes its screen. */
export function DeleteTripButton({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { trips } = useServices();
  const { showToast, requestConfirmation } = useFeedback();
  const deletion = useMutation({
    mutationFn: () => trips.deleteTrip(trip.id),
    onSuccess() {
      showToast({ message: `Deleted ${trip.title}` });
      if (navigation.isFocused()) navigation.goBack();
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
    if (isConfirmed) deletion.mutate();
  }

  if (deletion.isPending) return <ActivityIndicator aria-label="Deleting the trip" color={colors.primary} />;
  return (
    <IconButton
      iconName="trash-outline"
      accessibilityLabel="Delete trip"
      onPress={() => void confirmDeletion()}
    />
  );
}
