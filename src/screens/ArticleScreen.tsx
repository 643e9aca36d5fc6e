import { isHttpsUrl } from '@fantail/domain';
import { useState } from 'react';
import { ArticleBody } from '../components/article/ArticleBody';
import { ArticleHeader } from '../components/article/ArticleHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useServices } from '../contexts/ServicesContext';
import { useErrorToast } from '../hooks/common/useErrorToast';
import type { ScreenProps } from '../navigation/types';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { url, title } = route.params;
  const { device } = useServices();
  const showError = useErrorToast();
  const [pageUrl, setPageUrl] = useState(url);

  function openInBrowser(): void {
    device.system.openUrl(pageUrl).catch(showError);
  }

  if (!isHttpsUrl(pageUrl)) {
    return (
      <Screen>
        <ScreenHeader title="Article" subtitle={title} />
        <EmptyState
          iconName="lock-open"
          tone="warning"
          title="This link isn’t secure"
          message="Fantail only opens pages whose address starts with https://"
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ArticleHeader title={title} pageUrl={pageUrl} onOpenInBrowser={openInBrowser} />
      <ArticleBody url={url} onPageLoad={setPageUrl} onOpenInBrowser={openInBrowser} />
    </Screen>
  );
}
