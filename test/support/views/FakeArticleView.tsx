import { Text } from 'react-native';
import type { ArticleViewProps } from '../../../src/components/article/NativeArticleView';

/** Renders its URL. `fireEvent(element, 'load', url)` on that text calls `onLoad`, and so on for each callback. */
export function FakeArticleView({ url }: ArticleViewProps) {
  return <Text aria-label="Web view">{url}</Text>;
}
