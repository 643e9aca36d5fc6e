import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../../constants/mapTheme';

/** Gives Google's tiles the outline map's colours, and hides the icons that would compete with the pins. */
export function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.townLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.regionBorder }],
    },
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.regionBorder }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.shoreline }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels.text.fill', stylers: [{ color: colors.waterLabel }] },
    { featureType: 'water', elementType: 'labels.text.stroke', stylers: [{ color: colors.water }] },
  ];
}
