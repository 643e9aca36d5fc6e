import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ContributeForm } from '../components/contribute/ContributeForm';
import { usePlace } from '../hooks/catalog/useCatalog';
import { usePostDraft } from '../hooks/posts/usePostDraft';
import type { ScreenProps } from '../navigation/types';

export function ContributeScreen({ route: { params } }: ScreenProps<'Contribute'>) {
  const place = usePlace(params.placeId);
  const draft = usePostDraft(params.placeId);
  return (
    <Screen>
      <ScreenHeader title="Add yours" subtitle={place?.name} backKind="close" />
      {!place && (
        <EmptyState
          iconName="map"
          title="No longer in the guide"
          message="This place can’t take new posts."
        />
      )}
      {place && draft && <ContributeForm place={place} draft={draft} initialKind={params.kind} />}
    </Screen>
  );
}
