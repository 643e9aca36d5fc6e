import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { UnsentChangeCard } from '../components/sync/UnsentChangeCard';
import { useUnsentChanges } from '../hooks/common/useUnsentChanges';

export function UnsentChangesScreen() {
  const changes = useUnsentChanges();
  return (
    <Screen>
      <ScreenHeader title="Unsent changes" subtitle="Safe on this phone until there’s signal" />
      {changes.length === 0 ? (
        <ScrollContent>
          <EmptyState
            iconName="cloud-done"
            tone="success"
            title="Nothing is waiting"
            message="Keep exploring. Anything you change without signal is kept here and sent when you’re back in range."
          />
        </ScrollContent>
      ) : (
        <CardList
          data={changes}
          keyExtractor={(change) => change.key}
          renderItem={({ item }) => <UnsentChangeCard change={item} />}
        />
      )}
    </Screen>
  );
}
