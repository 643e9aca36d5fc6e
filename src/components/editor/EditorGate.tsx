import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useProfile } from '../../hooks/accounts/useProfile';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Renders its screen only for an editor. The role can be revoked while the screen is open. */
export function EditorGate({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  if (useProfile()?.role === 'editor') return children;

  return (
    <Screen>
      <ScreenHeader title="Editor mode" />
      <EmptyState
        iconName="lock-closed"
        title="For editors only"
        message="This account doesn’t have the editor role. Another editor can add you."
      >
        <Button
          label="Back to the guide"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
