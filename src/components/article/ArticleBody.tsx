import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { ArticleProgressBar } from './ArticleProgressBar';

/** Beyond this progress a page usually has readable text, although its images are still loading. */
const MAX_SKELETON_PROGRESS = 0.5;

interface ArticleBodyProps {
  url: string;
  onPageLoad: (pageUrl: string) => void;
  onOpenInBrowser: () => void;
}

export function ArticleBody({ url, onPageLoad, onOpenInBrowser }: ArticleBodyProps) {
  const styles = useStyles();
  const { ArticleView } = useNativeViews();
  const { showToast } = useFeedback();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [progress, setProgress] = useState(0);

  function restartLoading(): void {
    setProgress(0);
    setStatus('loading');
  }

  function handleLoad(pageUrl: string): void {
    // After an HTTP error, the web view also reports the error page as loaded.
    setStatus((previousStatus) => (previousStatus === 'failed' ? 'failed' : 'loaded'));
    setProgress(1);
    onPageLoad(pageUrl);
  }

  function handleError(): void {
    if (isOnline) setStatus('failed');
    else restartLoading();
  }

  function handleBlockedNavigation(): void {
    showToast({ message: 'Only secure (https) links open here', isError: true });
    if (status === 'loading') setStatus('failed');
  }

  if (!isOnline && status !== 'loaded') {
    return (
      <ScrollContent>
        <EmptyState
          iconName="cloud-offline"
          tone="info"
          title="You’re offline"
          message="This page needs signal. It will load as soon as you’re back online."
        />
      </ScrollContent>
    );
  }

  if (status === 'failed') {
    return (
      <ScrollContent>
        <EmptyState
          iconName="alert-circle"
          tone="warning"
          title="Couldn’t load this page"
          message="The site may be down, or your signal may be too weak."
        >
          <Button label="Try again" iconName="refresh" onPress={restartLoading} />
          <Button label="Open in your browser" variant="tinted" onPress={onOpenInBrowser} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <View style={[styles.page, { marginBottom: insets.bottom }]}>
      <ArticleView
        url={url}
        onProgress={setProgress}
        onLoad={handleLoad}
        onError={handleError}
        onBlockedNavigation={handleBlockedNavigation}
      />
      {status === 'loading' && progress < MAX_SKELETON_PROGRESS && (
        <View style={styles.skeleton}>
          <Skeleton heights={[36, 190, 18, 18, 18, 18]} accessibilityLabel="Loading article" />
        </View>
      )}
      {progress < 1 && <ArticleProgressBar progress={progress} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1 },
  skeleton: { position: 'absolute', inset: 0, padding: SPACING.gutter, backgroundColor: colors.background },
}));
