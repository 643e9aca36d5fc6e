import { Platform, StyleSheet } from 'react-native';
import type { SaveFailure } from '../../hooks/carSpot/useCarSpotActions';
import { useLocationAccess } from '../../hooks/location/useLocationAccess';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const NOTICES = {
  denied: {
    title: 'Location needed to save your spot',
    message: 'Allow location for Fantail in Settings, then tap Save Spot again.',
  },
  servicesOff: {
    title: 'Location is turned off',
    message: Platform.select({
      ios: 'Turn on Location Services in Settings, under Privacy & Security. GPS needs no signal.',
      default: 'Turn on Location in Settings, then tap Save Spot again. GPS needs no signal.',
    }),
  },
  noFix: {
    title: 'Couldn’t find your position',
    message: 'Nothing was saved. Move out from under trees or a roof, then tap Save Spot again.',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'Your position can be out by kilometres. Turn on precise location for Fantail in Settings.',
  },
};

/** Explains why Save Spot failed, or otherwise that the location is only approximate. */
export function LocationNotice({ saveFailure }: { saveFailure: SaveFailure | null }) {
  const { access, openSettings } = useLocationAccess();
  if (saveFailure === null && access !== 'approximate') return null;
  return (
    <Notice
      {...NOTICES[saveFailure ?? 'approximate']}
      tone={saveFailure ? 'error' : 'warning'}
      iconName="location"
    >
      {access !== 'precise' && (
        <Button
          label="Open Settings"
          variant="outline"
          onPress={() => openSettings(access)}
          style={styles.button}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', minHeight: 44, marginTop: 8, paddingHorizontal: 18 },
});
