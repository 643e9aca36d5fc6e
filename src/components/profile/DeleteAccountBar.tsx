import { StackActions, useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function DeleteAccountBar() {
  const navigation = useNavigation();
  const { accounts } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const isOnline = useIsOnline();
  const { sendRequest, isPending, errorMessage } = useAccountRequest(async () => {
    await accounts.deleteAccount();
    showToast({ message: 'Your account has been deleted' });
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'Your list, posts, trips and photos can’t be brought back.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed)
      sendRequest(undefined, { onSuccess: () => navigation.dispatch(StackActions.popToTop()) });
  }

  return (
    <BottomBar>
      {!isOnline && <Notice iconName="cloud-offline" message="You need signal to delete your account." />}
      {isOnline && errorMessage ? (
        <Notice tone="error" title="Deleting didn’t finish" message={errorMessage} />
      ) : null}
      <Button
        label={isPending ? 'Deleting…' : 'Delete my account'}
        iconName="trash"
        variant="destructive"
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={confirmDeletion}
      />
    </BottomBar>
  );
}
