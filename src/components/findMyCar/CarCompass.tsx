import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIGHT_THEME, SPACING } from '../../constants/theme';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOverdue } from '../../hooks/common/useIsOverdue';
import { useLocationAccess } from '../../hooks/location/useLocationAccess';
import { useLiveHeading, useLivePosition } from '../../hooks/location/useSensorReading';
import {
  calculateCarGuidance,
  describeRelativeDirection,
  type CarGuidance,
} from '../../services/carSpot/carGuidance';
import type { CarSpot } from '../../services/carSpot/carSpotSchemas';
import { isLocationGranted } from '../../services/device/LocationProvider';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { CompassDial } from './CompassDial';

const MAX_DIAL_SIZE = 260;
const SLOW_FIX_THRESHOLD_MS = 15_000;
/** Android reports no error for a missing compass, so it is detected by the absence of a heading for this long. */
const HEADING_TIMEOUT_MS = 1500;

export function CarCompass({ spot }: { spot: CarSpot }) {
  const { access, isGranted, requestAccess, openSettings } = useLocationAccess();
  const showError = useErrorToast();
  const position = useLivePosition();
  const heading = useLiveHeading();
  const isFixSlow = useIsOverdue(isGranted && !position, SLOW_FIX_THRESHOLD_MS);
  const isCompassMissing = useIsOverdue(position !== null && !heading, HEADING_TIMEOUT_MS);
  const dialSize = Math.min(MAX_DIAL_SIZE, useWindowDimensions().height * 0.27);
  const needsAccess = access !== undefined && !isGranted;

  // Android reports an expired one-time permission as denied, although it still shows the prompt.
  async function enableLocation(): Promise<void> {
    const requestedAccess = await requestAccess();
    if (access !== 'undetermined' && !isLocationGranted(requestedAccess)) openSettings(requestedAccess);
  }

  function getGuidance(): CarGuidance {
    if (position) return calculateCarGuidance(position, spot);
    if (needsAccess)
      return {
        bearingDegrees: null,
        headline: 'Location is off',
        caption: 'Turn it on to see the way back.',
      };
    const caption = isFixSlow ? 'GPS needs a clear view of the sky.' : 'This takes a moment without signal.';
    return { bearingDegrees: null, headline: 'Finding you…', caption };
  }

  function getCompassHint(): string | null {
    if (isCompassMissing) return 'No compass reading. Face north to follow the arrow.';
    return heading?.isCalibrated === false ? 'Compass unsteady. Wave your phone in a figure\u00a08.' : null;
  }

  const { bearingDegrees, headline, caption } = getGuidance();
  const compassHint = bearingDegrees !== null && getCompassHint();
  const relativeDirection =
    bearingDegrees !== null && heading
      ? describeRelativeDirection(bearingDegrees, heading.degrees)
      : undefined;

  return (
    <GradientCard gradient="car" style={styles.card}>
      <CompassDial size={dialSize} headingDegrees={heading?.degrees} bearingDegrees={bearingDegrees}>
        {position || needsAccess ? (
          <Icon name={needsAccess ? 'location-outline' : 'car'} size={dialSize * 0.28} color="onAccent" />
        ) : (
          <ActivityIndicator size="large" color={LIGHT_THEME.colors.onAccent} />
        )}
      </CompassDial>
      <View accessible accessibilityHint={relativeDirection}>
        <AppText
          variant="display"
          color="onAccent"
          isCentered
          style={bearingDegrees !== null && styles.distance}
        >
          {headline}
        </AppText>
        <AppText color="onAccent" isCentered>
          {caption}
        </AppText>
      </View>
      {compassHint ? (
        <AppText variant="secondary" color="onAccent" isCentered style={styles.hint}>
          {compassHint}
        </AppText>
      ) : null}
      {needsAccess && (
        <Button
          label="Turn on location"
          style={styles.button}
          onPress={() => void enableLocation().catch(showError)}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: SPACING.section },
  distance: { fontSize: 38, lineHeight: 46 },
  button: { marginTop: 4 },
  hint: { opacity: 0.8 },
});
