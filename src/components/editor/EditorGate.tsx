import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useProfile } from '../../hooks/accounts/useProfile';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

/** Renders its screen only for an editor. The role can be revoked while the screen is open. */
export function EditorGate({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  if (useProfile()?.role === 'editor') return children;

  return (
    <Screen>
      <ScreenHeader title="Editor mode" />
      <ScrollContent>
        <EmptyState
          iconName="lock-closed"
          title="For editors only"
          message="This account isn’t an editor. Any editor can add you."
        >
          <Button
            label="Back to the guide"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
