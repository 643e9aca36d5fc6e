import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

export function ViewerCaption({ photo: { credit, caption } }: { photo: ViewerPhoto }) {
  return (
    <View>
      <AppText variant="label" numberOfLines={3} maxFontSizeMultiplier={1.4}>
        {credit ? `Photo by ${credit.author}` : caption}
      </AppText>
      {credit && (
        <View style={styles.links}>
          {credit.licenseUrl ? (
            <TextLink label={credit.licenseName} url={credit.licenseUrl} color="text" />
          ) : (
            <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
              {credit.licenseName}
            </AppText>
          )}
          {credit.sourceUrl ? <TextLink label="Photo source" url={credit.sourceUrl} color="text" /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gutter },
});
