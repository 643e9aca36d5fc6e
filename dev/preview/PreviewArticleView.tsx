import { useEffect, useEffectEvent, useState } from 'react';
import type { ArticleViewProps } from '../../src/components/article/NativeArticleView';

/** An iframe reports no progress. */
const SIMULATED_PROGRESS = 0.4;

/** Shows the page in an iframe. An iframe has no error event, so a request checks reachability first. */
export function PreviewArticleView({ url, onProgress, onLoad, onError }: ArticleViewProps) {
  const [isReachable, setIsReachable] = useState(false);

  const checkReachability = useEffectEvent((pageUrl: string) => {
    onProgress(SIMULATED_PROGRESS);
    fetch(pageUrl, { method: 'HEAD', mode: 'no-cors' }).then(() => setIsReachable(true), onError);
  });
  useEffect(() => checkReachability(url), [url]);

  if (!isReachable) return null;
  return (
    <iframe
      title="Article"
      src={url}
      sandbox=""
      onLoad={() => onLoad(url)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
