import type { FetchedValue } from '../../hooks/common/useFetchedValue';
import { getErrorMessage } from '../../services/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';

interface FetchPlaceholderProps {
  request: FetchedValue<unknown>;
  /** What is being loaded, such as "reports". */
  subject: string;
  skeletonHeights: number[];
}

/** The body of a screen whose data has never loaded. */
export function FetchPlaceholder({ request, subject, skeletonHeights }: FetchPlaceholderProps) {
  return (
    <ScrollContent>
      {request.isPending ? (
        <Skeleton heights={skeletonHeights} accessibilityLabel={`Loading ${subject}`} />
      ) : (
        <EmptyState
          iconName="cloud-offline"
          title={`Couldn’t load ${subject}`}
          message={getErrorMessage(request.error)}
        >
          <Button label="Try again" variant="tinted" iconName="refresh" onPress={request.refreshValue} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
