import { getMapBounds, MAINLAND_BOUNDS } from './bounds';
import { fitCamera } from './camera';
import { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';

const WELLINGTON = { lat: -41.2866, lng: 174.7756 };
const CHATHAM_ISLANDS = { lat: -43.95, lng: -176.56 };
const SIZE = { width: 512, height: 512 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

describe('fitCamera', () => {
  test('shows a single point at maxZoom', () => {
    expect(fitCamera(getMapBounds([WELLINGTON]), { size: SIZE, insets: NO_INSETS, maxZoom: 9 }).zoom).toBe(9);
  });

  test('does not zoom out beyond minZoom', () => {
    expect(fitCamera(MAINLAND_BOUNDS, { size: SIZE, insets: NO_INSETS, minZoom: 7, maxZoom: 9 }).zoom).toBe(
      7,
    );
  });

  test('centres the bounds in the area that the insets leave', () => {
    const options = { size: SIZE, insets: { ...NO_INSETS, right: 256 }, maxZoom: 6 };

    expect(fitCamera(getMapBounds([{ lat: -41, lng: 170 }]), options).lng).toBeCloseTo(172.8125);
  });
});

describe('across longitude 180°', () => {
  test('a camera fitted to Wellington and the Chatham Islands is centred between them', () => {
    const bounds = getMapBounds([WELLINGTON, CHATHAM_ISLANDS]);

    expect(fitCamera(bounds, { size: SIZE, insets: NO_INSETS, maxZoom: 9 }).lng).toBeCloseTo(179.108);
  });

  test.each([
    ['a negative width, as on Android', { longitude: -178, longitudeDelta: -348.75 }],
    ['a longitude above 180, as on iOS', { longitude: 182, longitudeDelta: 11.25 }],
  ])('a native region can have %s', (_description, fields) => {
    const camera = convertRegionToCamera({ latitude: -44, latitudeDelta: 8, ...fields }, SIZE);

    expect(camera).toMatchObject({ lng: -178, zoom: 6 });
  });
});

test('convertRegionToCamera inverts convertCameraToRegion', () => {
  const region = convertCameraToRegion({ lat: -41, lng: 173, zoom: 5 }, SIZE);

  expect(convertRegionToCamera(region, SIZE)).toEqual({ lat: expect.closeTo(-41, 8), lng: 173, zoom: 5 });
});
