import { StyleSheet } from 'react-native';
import type { FetchedValue } from '../../hooks/common/useFetchedValue';
import { getErrorMessage } from '../../services/errors';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

/** Renders nothing unless the last refresh of one of `requests` failed. */
export function RefreshNotice({ requests }: { requests: FetchedValue<unknown>[] }) {
  const failedRequests = requests.filter(({ error, isRefreshing }) => error && !isRefreshing);
  if (!failedRequests[0]) return null;

  return (
    <Notice
      iconName="cloud-offline"
      title="This may be out of date"
      message={getErrorMessage(failedRequests[0].error)}
    >
      <PillButton
        label="Try again"
        tone="surface"
        iconName="refresh"
        onPress={() => failedRequests.forEach((request) => request.refreshValue())}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
