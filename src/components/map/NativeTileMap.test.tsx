import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { ThemeContext } from '../../contexts/ThemeContext';
import { NativeTileMap } from './NativeTileMap';

// All of react-native-maps runs, down to its native module, its native views and their commands.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// At import, the library checks that Google Maps is linked into the iOS build, and captures dispatchCommand.
jest.mock('react-native-maps', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig.mockReturnValue(true);
  jest
    .spyOn(jest.requireMock('react-native/Libraries/ReactNative/RendererProxy'), 'dispatchCommand')
    .mockImplementation();
  return jest.requireActual('react-native-maps');
});

const PIHA = { id: 'piha', label: 'Piha', lat: -36.953, lng: 174.472, color: '#a86300', iconName: 'sunny' };
const KAREKARE = { ...PIHA, id: 'karekare', label: 'Karekare', lat: -36.987 };
const PROVIDERS = Platform.select({ ios: ['google', 'apple'], android: ['google'] });

function getNativeMap() {
  return screen.getByTestId('tile-map');
}

function getImageNames(label) {
  return screen
    .getAllByLabelText(label)
    .map(({ props }) => /(\w+)\.png/.exec(JSON.stringify(props.image))[1]);
}

function reportRegion(region) {
  fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region } });
}

test('replaces the existing markers when a marker is added, on Android only', () => {
  const camera = { lat: -36.97, lng: 174.47, zoom: 14 };
  const props = { provider: 'google', size: { width: 512, height: 512 }, initialCamera: camera };
  render(<NativeTileMap {...props} pins={[PIHA]} carLocation={KAREKARE} />);
  fireEvent(getNativeMap(), 'mapReady');
  const carMarker = screen.getByLabelText('Your car');

  screen.rerender(<NativeTileMap {...props} pins={[PIHA, KAREKARE]} carLocation={KAREKARE} />);

  expect(screen.getByLabelText('Your car') !== carMarker).toBe(Platform.OS === 'android');
});

describe.each(PROVIDERS)('with the %s provider', (provider) => {
  function renderMap(props, theme = LIGHT_THEME) {
    render(
      <ThemeContext value={theme}>
        <NativeTileMap
          provider={provider}
          size={{ width: 512, height: 512 }}
          initialCamera={{ lat: -41, lng: 173, zoom: 5 }}
          isInteractive
          {...props}
        />
      </ThemeContext>,
    );
    fireEvent(getNativeMap(), 'mapReady');
  }

  test('starts at the region of initialCamera', () => {
    renderMap();

    expect(getNativeMap().props.initialRegion).toMatchObject({ longitude: 173, longitudeDelta: 22.5 });
  });

  test.each([
    ['light', '#cfe7f5', LIGHT_THEME],
    ['dark', '#152c47', DARK_THEME],
  ])('styles the tiles for the %s theme', (expectedStyle, expectedWaterColor, theme) => {
    renderMap({}, theme);

    expect(getNativeMap().props.userInterfaceStyle).toBe(expectedStyle);
    expect(getNativeMap().props.customMapStyleString).toContain(expectedWaterColor);
  });

  test.each([
    ['a bundled category', {}, ['disc_a86300_sunny']],
    ['a recoloured category', { color: '#b0359c' }, ['disc_b0359c', 'glyph_sunny']],
    ['a colour outside the palette', { color: '#cc2030', iconName: 'wine' }, ['disc_c62839', 'glyph_wine']],
    ['an icon without an image', { iconName: 'rocket' }, ['disc_a86300', 'glyph_location']],
  ])('draws the pin of %s from images', (_description, fields, expectedNames) => {
    renderMap({ pins: [{ ...PIHA, ...fields }] });

    expect(getImageNames('Piha')).toEqual(expectedNames);
  });

  test('dims a checked-off pin', () => {
    renderMap({ pins: [{ ...PIHA, isDimmed: true }] });

    expect(screen.getByLabelText('Piha').props.opacity).toBe(0.45);
  });

  test('clusters overlapping pins', () => {
    renderMap({ pins: [PIHA, KAREKARE] });

    expect(getImageNames(/^2 places near/)).toEqual(['cluster_2']);
  });

  test('splits a cluster after the user zooms in', () => {
    renderMap({ pins: [PIHA, KAREKARE] });

    reportRegion({ latitude: -36.97, longitude: 174.47, latitudeDelta: 0.1, longitudeDelta: 0.1 });

    expect(screen.getByLabelText('Karekare').props.coordinate).toEqual({
      latitude: -36.987,
      longitude: 174.472,
    });
  });

  test('takes the selected pin out of its cluster and highlights it', () => {
    renderMap({ pins: [PIHA, KAREKARE], selectedPinId: 'piha' });

    expect(getImageNames('Piha')).toEqual(['selection', 'disc_a86300_sunny']);
    expect(getImageNames('Karekare')).toEqual(['disc_a86300_sunny']);
  });

  test('reports a pressed pin', () => {
    const onPinPress = jest.fn();
    renderMap({ pins: [PIHA], onPinPress });

    fireEvent.press(screen.getByLabelText('Piha'), { stopPropagation: jest.fn() });

    expect(onPinPress).toHaveBeenCalledWith(PIHA);
  });

  test.each([
    ['press', 1],
    ['marker-press', 0],
  ])('reports a native "%s" event as a map press %d times', (action, expectedCount) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(getNativeMap(), {
      nativeEvent: { action, coordinate: { latitude: -41, longitude: 173 } },
    });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('draws the car', () => {
    renderMap({ carLocation: PIHA });

    expect(getImageNames('Your car')).toEqual(['car']);
  });

  test.each([
    [false, null],
    [true, PIHA],
  ])('sets showsUserLocation to %s from userLocation', (isExpected, userLocation) => {
    renderMap({ userLocation });

    expect(getNativeMap().props.showsUserLocation).toBe(isExpected);
  });

  test('disables gestures when it is not interactive', () => {
    renderMap({ isInteractive: false });

    expect(getNativeMap().props).toMatchObject({ liteMode: true, scrollEnabled: false, zoomEnabled: false });
  });

  test('sends moveTo to the native view as a region', () => {
    const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');
    const ref = createRef();
    renderMap({ ref });

    ref.current.moveTo({ lat: -43.95, lng: -176.56, zoom: 6 });

    const [, commandName, [regionJson]] = dispatchCommand.mock.lastCall;
    expect(commandName).toBe('animateToRegion');
    expect(JSON.parse(regionJson)).toMatchObject({ longitude: -176.56, longitudeDelta: 11.25 });
  });
});
