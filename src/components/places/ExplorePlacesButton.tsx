import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';

export function ExplorePlacesButton() {
  const navigation = useNavigation();
  return <Button label="Explore places" iconName="compass" onPress={() => navigation.navigate('Search')} />;
}
