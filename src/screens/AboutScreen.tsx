import { AppIcon } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { AboutMenu } from '../components/profile/AboutMenu';
import { BannerCard } from '../components/profile/BannerCard';
import { CreditRow } from '../components/profile/CreditRow';
import { CREDITS } from '../components/profile/credits';
import { useServices } from '../contexts/ServicesContext';

export function AboutScreen() {
  const { config } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" subtitle={`Version ${config.appVersion}`} />
      <ScrollContent>
        <BannerCard illustrationId="milford-sound" badge={<AppIcon />}>
          <AppText role="heading" variant="heading">
            Fantail
          </AppText>
          <AppText color="textSecondary">
            Named after the pīwakawaka, the small bird that follows walkers along the track.
          </AppText>
        </BannerCard>
        <AboutMenu />
        <SectionHeader title="Credits" iconName="heart" />
        <Notice
          tone="violet"
          iconName="sparkles"
          title="How the guide was made"
          message="An AI model wrote the guide’s text and drew its illustrations. It also chose the places, their categories and access points, and drafted the road network. Check details that matter before you go."
        />
        <RowGroup>
          {CREDITS.map((credit) => (
            <CreditRow key={credit.source} credit={credit} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
