import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'filled' | 'overlay';
}

export function BackButton({ kind = 'back', variant }: BackButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      iconName={kind === 'back' ? 'arrow-back' : 'close'}
      accessibilityLabel={kind === 'back' ? 'Back' : 'Close'}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
