import { useState } from 'react';
import { useMapSource, type MapSource } from '../../hooks/map/useMapSource';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { MapPillButton } from './MapPillButton';

const SOURCE_DETAILS = {
  tiles: {
    label: 'Detailed map',
    iconName: 'layers',
    description:
      'Streets and terrain load over your connection. If the map stays blank on a weak signal, switch to the offline map.',
    switchLabel: 'Use the offline map',
  },
  outline: {
    label: 'Offline map',
    iconName: 'cloud-offline',
    description:
      'The coast, lakes, highways and towns are stored on your phone, so they work with no signal. They are simplified: carry a topo map on the track.',
    switchLabel: 'Use the detailed map',
  },
} as const satisfies Record<MapSource, unknown>;

/** Names the map in use, and opens a sheet that explains it and switches to the other. */
export function MapSourceButton() {
  const { source, canUseTiles, selectSource } = useMapSource();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!source) return null;

  const { label, iconName, description, switchLabel } = SOURCE_DETAILS[source];

  function switchSource(): void {
    setIsSheetOpen(false);
    selectSource(source === 'tiles' ? 'outline' : 'tiles');
  }

  return (
    <>
      <MapPillButton
        label={label}
        iconName={iconName}
        trailingIconName={canUseTiles ? 'chevron-down' : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <AppText color="textSecondary">{description}</AppText>
        {canUseTiles && <Button label={switchLabel} onPress={switchSource} />}
        <Button label="Close" variant="plain" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
