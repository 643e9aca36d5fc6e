import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { EditorRow } from '../../components/editor/EditorRow';
import { FetchPlaceholder } from '../../components/editor/FetchPlaceholder';
import { RefreshNotice } from '../../components/editor/RefreshNotice';
import { useFetchedValue } from '../../hooks/common/useFetchedValue';
import { useEditorQueries } from '../../hooks/editor/useEditorQueries';
import type { ScreenProps } from '../../navigation/types';

export function EditorTeamScreen({ navigation }: ScreenProps<'EditorTeam'>) {
  const request = useFetchedValue(useEditorQueries().editors);
  return (
    <Screen>
      <ScreenHeader title="Editors" subtitle="Who can change the guide" />
      {request.value ? (
        <ScrollContent>
          <RefreshNotice requests={[request]} />
          {request.value.editors.map((user) => (
            <EditorRow key={user.id} user={user} />
          ))}
        </ScrollContent>
      ) : (
        <FetchPlaceholder request={request} subject="editors" skeletonHeights={[68, 68, 68]} />
      )}
      <BottomBar>
        <Button
          label="Add an editor"
          iconName="person-add"
          onPress={() => navigation.navigate('EditorGrant')}
        />
      </BottomBar>
    </Screen>
  );
}
