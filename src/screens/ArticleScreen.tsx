import { isHttpsUrl } from '@fantail/domain';
import { useState } from 'react';
import { ArticleBody } from '../components/article/ArticleBody';
import { ArticleHeader } from '../components/article/ArticleHeader';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { useServices } from '../contexts/ServicesContext';
import { useErrorToast } from '../hooks/common/useErrorToast';
import type { ScreenProps } from '../navigation/types';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>) {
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
        <ScrollContent>
          <EmptyState
            iconName="lock-open"
            tone="warning"
            title="This link isn’t secure"
            message="To keep you safe, Fantail only opens secure (https) pages."
          >
            <Button label="Go back" variant="tinted" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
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
