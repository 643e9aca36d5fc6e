import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatCount } from '../../utils/formatters';
import { useErrorToast } from '../common/useErrorToast';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUnsentChanges } from '../common/useUnsentChanges';

/** Returns a function that signs out after a confirmation, which names any unsent changes. */
export function useSignOut(): () => void {
  const { session, trips } = useServices();
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const unsentCount = useUnsentChanges().length;
  const hasUnsentStop = useQueueEntries(trips.stopQueue).length > 0;

  function getPrompt(): { title: string; message: string } {
    if (unsentCount === 0)
      return {
        title: 'Sign out?',
        message: 'Your list, posts and trips stay in your account. You’ll need signal to sign back in.',
      };
    return {
      title: `You have ${formatCount(unsentCount, 'unsent change')}`,
      message: hasUnsentStop
        ? 'Your trip link still works. If you sign out now, it stays live until you sign in here again.'
        : 'If you sign out now, anything unsent waits on this phone until you sign in here again.',
    };
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...getPrompt(),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
    });
    if (isConfirmed) await session.signOut();
  }

  return () => void confirmSignOut().catch(showError);
}
