import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { usePackDownload } from '../../hooks/downloads/usePackDownload';
import {
  describeDownloadFailure,
  describeForecasts,
  describePackProgress,
} from '../../services/downloads/describeDownload';
import type { DownloadPack } from '../../services/downloads/downloadPacks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { PlaceThumbnail } from '../places/PlaceThumbnail';
import { PackActions } from './PackActions';

export function PackCard({ pack }: { pack: DownloadPack }) {
  const { colors } = useTheme();
  const download = usePackDownload(pack);
  const { progress, run } = download;
  const { storedCount, totalCount } = progress;
  const isRunning = run?.status === 'running';
  const isComplete = !isRunning && totalCount > 0 && storedCount === totalCount;
  const failureMessage = run && describeDownloadFailure(run, progress);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PlaceThumbnail place={pack.coverPlace} />
        <View accessible style={styles.text}>
          <AppText variant="item" maxFontSizeMultiplier={1.5}>
            {pack.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {describePackProgress(progress)}
          </AppText>
          {isComplete && (
            <View style={styles.status}>
              <Icon name="checkmark-circle" size={14} color="success" />
              <AppText variant="pill" color="success" maxFontSizeMultiplier={1.5}>
                Downloaded
              </AppText>
            </View>
          )}
        </View>
        <PackActions pack={pack} download={download} />
      </View>
      {(isRunning || (storedCount > 0 && !isComplete)) && (
        <ProgressBar
          accessible
          role="progressbar"
          aria-label={`${pack.title} photos`}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={storedCount}
          doneCount={storedCount}
          totalCount={totalCount}
          fillColor={isRunning ? colors.primary : colors.textSecondary}
        />
      )}
      {failureMessage ? <Notice message={failureMessage} /> : null}
      {typeof run?.forecastCount === 'number' && (
        <Notice
          tone={run.forecastCount === run.pack.placeIds.length ? 'info' : 'warning'}
          iconName="partly-sunny"
          message={describeForecasts(run.forecastCount, run.pack.placeIds.length)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: SPACING.gap, marginRight: 4 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
});
