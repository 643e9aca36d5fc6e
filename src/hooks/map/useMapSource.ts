import { Platform } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { OUTLINE_MAP_PREFERENCE_QUERY } from '../../services/preferences/outlineMapPreference';
import { useErrorToast } from '../common/useErrorToast';
import { useIsOnline } from '../common/useIsOnline';
import { useStoredValue } from '../common/useStoredValue';

export type MapSource = 'tiles' | 'outline';

interface MapSourceState {
  /** Undefined until the stored preference has been read. */
  source: MapSource | undefined;
  canUseTiles: boolean;
  selectSource: (source: MapSource) => void;
}

export function useMapSource(): MapSourceState {
  const { config, queryStore } = useServices();
  const isOnline = useIsOnline();
  const prefersOutline = useStoredValue(OUTLINE_MAP_PREFERENCE_QUERY);
  const showError = useErrorToast();
  // Apple Maps needs no key. Google Maps on Android crashes without one.
  const canUseTiles = isOnline && (config.hasGoogleMapsKey || Platform.OS === 'ios');

  function getSource(): MapSource | undefined {
    if (!canUseTiles || prefersOutline) return 'outline';
    return prefersOutline === undefined ? undefined : 'tiles';
  }

  return {
    source: getSource(),
    canUseTiles,
    selectSource: (source) => {
      queryStore.saveValue(OUTLINE_MAP_PREFERENCE_QUERY, source === 'outline').catch(showError);
    },
  };
}
