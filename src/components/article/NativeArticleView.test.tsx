import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeArticleView } from './NativeArticleView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ARTICLE_URL = 'https://example.org/article';

function renderWebView() {
  const callbacks = {
    onProgress: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
    onBlockedNavigation: jest.fn(),
  };
  render(<NativeArticleView url={ARTICLE_URL} {...callbacks} />, { wrapper: NavigationContainer });
  return { ...callbacks, webView: screen.root };
}

test.each([
  ['https://example.org/next', true],
  ['http://example.org/next', false],
  ['mailto:hello@example.org', false],
  ['fantail://car', false],
])('decides whether the web view may load %s', (url, expectedResult) => {
  const { webView } = renderWebView();

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', { url, isTopFrame: true })).toBe(expectedResult);
});

test.each([
  [true, 1],
  [false, 0],
])('reports a blocked navigation with isTopFrame %s %i times', (isTopFrame, expectedCallCount) => {
  const { webView, onBlockedNavigation } = renderWebView();

  fireEvent(webView, 'shouldStartLoadWithRequest', { url: 'http://example.org', isTopFrame });

  expect(onBlockedNavigation).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['https://example.org/next', 'https://example.org/next'],
  ['http://example.org/next', ARTICLE_URL],
])('applies the same check to a new window for %s', (targetUrl, expectedUrl) => {
  const { webView } = renderWebView();

  fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl } });

  expect(webView).toHaveProp('source', { uri: expectedUrl });
});

test('runs no script on Android, where a script could use the camera', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const { webView } = renderWebView();
  platform.restore();

  expect(webView).toHaveProp('javaScriptEnabled', false);
});
