import type { FetchedValue } from '../../hooks/common/useFetchedValue';
import { IconButton } from '../common/IconButton';

export function RefreshButton({ requests }: { requests: FetchedValue<unknown>[] }) {
  return (
    <IconButton
      iconName="refresh"
      accessibilityLabel="Refresh"
      isDisabled={requests.some((request) => request.isRefreshing)}
      onPress={() => requests.forEach((request) => request.refreshValue())}
    />
  );
}
