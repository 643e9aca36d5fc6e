import { useServices } from '../../contexts/ServicesContext';
import { getPostCountQuery } from '../../services/posts/postTotals';
import { useFetchedValue } from '../common/useFetchedValue';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUid } from '../common/useSession';

/** Returns the number of the user's posts with unsent changes applied, or null while it is not known. */
export function useOwnPostCount(): number | null {
  const services = useServices();
  const uid = useUid();
  const { value: storedCount } = useFetchedValue(uid === null ? null : getPostCountQuery(services, uid));
  const writes = useQueueEntries(services.posts.queue).map(({ write }) => write);
  const createdCount = writes.filter(({ action }) => action === 'create').length;
  const deletedCount = writes.filter(
    ({ action, post }) => action === 'delete' && post.status !== 'pending',
  ).length;
  return storedCount === null ? null : Math.max(0, storedCount + createdCount - deletedCount);
}
