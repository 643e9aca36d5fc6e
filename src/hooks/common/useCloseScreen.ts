import { useNavigation } from '@react-navigation/native';

/** `goBack` pops whichever screen is on top, so the returned function calls it only while this one is focused. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
