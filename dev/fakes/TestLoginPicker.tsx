import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { LIGHT_THEME, SPACING } from '../../src/constants/theme';
import { TEST_LOGINS, type TestLogin } from '../testLogins';

type LoginResolver = (login: TestLogin | null) => void;

const requestStore = createStore<{ resolveRequest: LoginResolver | null }>(() => ({ resolveRequest: null }));

/** Opens `TestLoginPicker` and resolves with the user's choice. */
export function requestTestLogin(): Promise<TestLogin | null> {
  return new Promise((resolveRequest) => requestStore.setState({ resolveRequest }));
}

/** Stands in for the Apple and Google account choosers. */
export function TestLoginPicker() {
  const { resolveRequest } = useStore(requestStore);
  if (!resolveRequest) return null;

  function selectLogin(login: TestLogin | null): void {
    requestStore.setState({ resolveRequest: null });
    resolveRequest?.(login);
  }

  return (
    <Modal transparent onRequestClose={() => selectLogin(null)}>
      <View style={styles.backdrop}>
        <Card>
          <AppText variant="section">Choose a test login</AppText>
          {TEST_LOGINS.map((login) => (
            <Button
              key={login.uid}
              label={`${login.displayName} (${login.role})`}
              variant="tinted"
              onPress={() => selectLogin(login)}
            />
          ))}
          <Button label="Cancel" variant="plain" onPress={() => selectLogin(null)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.section,
    backgroundColor: LIGHT_THEME.colors.overlay,
  },
});
