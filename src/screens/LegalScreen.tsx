import { formatCalendarDate, getPrivacyPolicy, getTermsOfUse } from '@fantail/domain';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../navigation/types';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const getDocument = route.params.document === 'terms' ? getTermsOfUse : getPrivacyPolicy;
  const { title, revisionDate, summary, sections } = getDocument(useServices().config.contactEmail);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={`Updated ${formatCalendarDate(revisionDate)}`} />
      <ScrollContent>
        <AppText>{summary}</AppText>
        {sections.map(({ heading, paragraphs }) => (
          <Card key={heading}>
            <AppText role="heading" variant="section">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
