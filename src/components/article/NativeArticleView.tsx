import { isHttpsUrl } from '@fantail/domain';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';

/** The rate of an ordinary iOS scroll view. A web view defaults to a faster one. */
const NORMAL_DECELERATION_RATE = 0.998;

export interface ArticleViewProps {
  url: string;
  /** `progress` runs from 0 to 1 for each page. */
  onProgress: (progress: number) => void;
  /** `url` is the address of the loaded page, which changes with redirects and followed links. */
  onLoad: (url: string) => void;
  onError: () => void;
  /** Called when the main frame is denied a navigation to a URL that is not https. */
  onBlockedNavigation: () => void;
}

export function NativeArticleView({
  url,
  onProgress,
  onLoad,
  onError,
  onBlockedNavigation,
}: ArticleViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [sourceUrl, setSourceUrl] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);

  useAndroidBack(useIsFocused() && canGoBack, () => webViewRef.current?.goBack());

  function checkNavigation(request: { url: string; isTopFrame: boolean }): boolean {
    const isAllowed = isHttpsUrl(request.url);
    if (!isAllowed && request.isTopFrame) onBlockedNavigation();
    return isAllowed;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: sourceUrl }}
      // A URL outside this list would go to Linking.openURL without passing through checkNavigation.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={checkNavigation}
      // Without this handler, Android passes a link with target="_blank" to another app unchecked.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (checkNavigation({ url: targetUrl, isTopFrame: true })) setSourceUrl(targetUrl);
      }}
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      // Android ignores the prop above, and grants a script the camera without asking once the app has it.
      javaScriptEnabled={Platform.OS !== 'android'}
      allowsBackForwardNavigationGestures
      decelerationRate={NORMAL_DECELERATION_RATE}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
