import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';

export function TripSkeleton() {
  return (
    <ScrollContent>
      <Skeleton accessibilityLabel="Loading the trip" heights={[172, 128, 74, 74]} />
    </ScrollContent>
  );
}
