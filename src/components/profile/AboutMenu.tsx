import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';

export function AboutMenu() {
  const navigation = useNavigation();
  const { config, device } = useServices();
  const { showToast } = useFeedback();
  const showError = useErrorToast();

  async function copyAddress(): Promise<void> {
    await device.system.copyText(config.contactEmail);
    showToast({ message: 'No email app found, so we copied our address' });
  }

  function composeEmail(): void {
    device.system.openUrl(`mailto:${config.contactEmail}`).catch(copyAddress).catch(showError);
  }

  return (
    <RowGroup>
      <MenuRow title="Contact us" subtitle={config.contactEmail} iconName="mail" onPress={composeEmail} />
      <MenuRow
        title="Terms of Use"
        iconName="document-text"
        tone="info"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <MenuRow
        title="Privacy Policy"
        iconName="shield-checkmark"
        tone="success"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </RowGroup>
  );
}
