import type { PostKind } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Contribute form. A signed-out user is asked to sign in when they post. */
export function useOpenContribute(): (placeId: string, kind?: PostKind) => void {
  const navigation = useNavigation();
  return (placeId, kind) => navigation.navigate('Contribute', { placeId, kind });
}
