import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../contexts/ServicesContext';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';

export function NewPlaceButton() {
  const { device } = useServices();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        label="New place"
        iconName="add"
        onPress={() => navigation.navigate('EditorPlace', { placeId: device.createUuid() })}
      />
    </BottomBar>
  );
}
