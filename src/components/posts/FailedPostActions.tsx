import type { DisplayedPost, PostQueueEntry } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useDeletePost } from '../../hooks/posts/useDeletePost';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

/** The reason why a post or an edit was not sent, with Edit, Discard and Retry. */
export function FailedPostActions({ post }: { post: DisplayedPost }) {
  const { queue } = useServices().posts;
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const deletePost = useDeletePost();
  const entry = post.queueEntry;
  if (!entry?.rejectionMessage) return null;

  async function discardEntry({ write, sequence }: PostQueueEntry): Promise<void> {
    if (write.action === 'create') return deletePost(post);
    const isConfirmed = await requestConfirmation({
      title: 'Discard your edit?',
      message: 'The post stays as it was before.',
      confirmLabel: 'Discard edit',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardEntry(sequence);
  }

  return (
    <>
      <Notice tone="error" title="Failed — retry" message={entry.rejectionMessage}>
        <PillButton
          label="Edit post"
          tone="surface"
          iconName="create"
          onPress={() => navigation.navigate('EditPost', { post })}
          style={styles.editButton}
        />
      </Notice>
      <ButtonRow>
        <Button label="Discard" variant="tinted" onPress={() => void discardEntry(entry).catch(showError)} />
        <Button
          label="Retry"
          iconName="refresh"
          onPress={() => void queue.retryEntry(entry.sequence).catch(showError)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { alignSelf: 'flex-start', marginBottom: -8 },
});
