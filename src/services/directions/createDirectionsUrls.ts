import type { Coordinates } from '@fantail/domain';

/** Google Maps ignores further waypoints when it opens in a mobile browser. */
export const MAX_DIRECTIONS_WAYPOINTS = 3;

export interface DirectionsRoute {
  destination: Coordinates;
  mode: 'driving' | 'walking';
  waypoints: readonly Coordinates[];
}

interface OperatingSystem {
  OS: string;
  Version: string | number;
}

function formatParameter({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

function createGoogleUrl({ destination, mode, waypoints }: DirectionsRoute): string {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${formatParameter(destination)}&travelmode=${mode}`;
  return waypoints.length === 0 ? url : `${url}&waypoints=${waypoints.map(formatParameter).join('%7C')}`;
}

function createUnifiedAppleUrl({ destination, mode, waypoints }: DirectionsRoute): string {
  const waypointQuery = waypoints.map((waypoint) => `&waypoint=${formatParameter(waypoint)}`).join('');
  return `https://maps.apple.com/directions?destination=${formatParameter(destination)}&mode=${mode}${waypointQuery}`;
}

function createLegacyAppleUrl({ destination, mode }: DirectionsRoute): string {
  return `https://maps.apple.com/?daddr=${formatParameter(destination)}&dirflg=${mode === 'walking' ? 'w' : 'd'}`;
}

/** Apple Maps accepts unified URLs, and therefore waypoints, from iOS 18.4. */
function supportsUnifiedUrls(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** Returns the map app URLs that can show `route`, in order of preference. */
export function createDirectionsUrls(route: DirectionsRoute, system: OperatingSystem): string[] {
  if (route.waypoints.length > MAX_DIRECTIONS_WAYPOINTS) {
    throw new RangeError(
      `waypoints must have at most ${MAX_DIRECTIONS_WAYPOINTS} elements, received ${route.waypoints.length}`,
    );
  }
  const googleUrl = createGoogleUrl(route);
  if (system.OS !== 'ios') return [googleUrl];
  if (supportsUnifiedUrls(String(system.Version))) return [createUnifiedAppleUrl(route), googleUrl];
  return route.waypoints.length === 0 ? [createLegacyAppleUrl(route), googleUrl] : [googleUrl];
}
