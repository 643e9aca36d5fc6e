import { createPlaceTarget } from '@fantail/domain';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useUid } from '../../hooks/common/useSession';
import { useListActions } from '../../hooks/list/useListActions';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { ExplorePlacesButton } from '../places/ExplorePlacesButton';
import { IllustrationStack } from '../places/IllustrationStack';

export function MyListEmptyState() {
  const { nationalParks } = useCatalog();
  const { addToList } = useListActions();
  const { openSignIn } = useSignInPrompt();
  const isSignedOut = useUid() === null;
  return (
    <ScrollContent>
      <EmptyState
        picture={<IllustrationStack illustrationIds={['cathedral-cove', 'aoraki-mount-cook', 'auckland']} />}
        title="Your list is empty — add places from any entry"
        message="Or start from a ready-made list."
      >
        <ExplorePlacesButton />
        <Button
          label={`Add all ${nationalParks.length} national parks`}
          iconName="leaf"
          variant="tinted"
          onPress={() => addToList(nationalParks.map(createPlaceTarget))}
        />
        {isSignedOut && <Button label="Already have a list? Sign in" variant="plain" onPress={openSignIn} />}
      </EmptyState>
    </ScrollContent>
  );
}
