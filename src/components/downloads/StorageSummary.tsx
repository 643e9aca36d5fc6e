import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatMegabytes } from '../../services/downloads/describeDownload';
import { sumByteCounts, type PhotoIndex } from '../../services/photoCache/photoIndex';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';

export function StorageSummary({ index }: { index: PhotoIndex }) {
  const downloadedPhotos = [...index.values()].filter(({ packIds }) => packIds.length > 0);
  const photoCount = downloadedPhotos.length;
  return (
    <GradientCard accessible gradient="parks" style={styles.card}>
      <Icon name={photoCount > 0 ? 'cloud-done' : 'cloud-download'} size={36} color="onAccent" />
      <View style={styles.text}>
        <AppText variant="section" color="onAccent" maxFontSizeMultiplier={1.5}>
          {photoCount > 0 ? `${formatCount(photoCount, 'photo')} ready offline` : 'Heading out of range?'}
        </AppText>
        <AppText variant="secondary" color="onAccent">
          {photoCount > 0
            ? `Using ${formatMegabytes(sumByteCounts(downloadedPhotos))} on this phone`
            : 'The guide already works without signal. Take its photos along too.'}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 96, flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1, gap: 2 },
});
