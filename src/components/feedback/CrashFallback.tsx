import { hideAsync } from 'expo-splash-screen';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IllustrationStack } from '../places/IllustrationStack';

export function CrashFallback({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  const styles = useStyles();
  return (
    // A crash during start-up would otherwise stay hidden behind the splash screen.
    <SafeAreaView style={styles.screen} onLayout={() => void hideAsync()}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          picture={
            <IllustrationStack
              illustrationIds={['abel-tasman-national-park', 'milford-sound', 'taranaki-maunga']}
            />
          }
          title="We’ve wandered off the track"
          message="Something went wrong on our side. Your list, posts and car spot are safe on this phone."
        >
          <Button label="Start again" iconName="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.gutter },
}));
