import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { State } from 'react-native-gesture-handler';
import { layoutMaps, tapOutlineMap } from '../../../test/support/mapActions';
import { MapAnchor } from './outline/MapAnchor';
import { OutlineMap } from './OutlineMap';

const QUEENSTOWN = { lat: -45.031, lng: 168.663 };
const AUCKLAND = { lat: -36.85, lng: 174.76 };
const CENTER = { x: 256, y: 256 };
const HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderMap(props) {
  const onPress = jest.fn();
  render(<OutlineMap accessibilityLabel="Route map" onPress={onPress} {...props} />);
  await layoutMaps({ width: 512, height: 512 });
  await finishAnimations();
  return async function getCoordinatesAt(position) {
    await tapOutlineMap(position);
    await finishAnimations();
    return onPress.mock.lastCall[0];
  };
}

async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

describe('a static map', () => {
  test('is one image to a screen reader', async () => {
    await renderMap({ numberedMarkers: [{ id: 'first', number: 1, ...QUEENSTOWN }] });

    expect(screen.getByRole('img')).toHaveAccessibleName('Route map');
    expect(screen.getByText('1', HIDDEN)).toBeOnTheScreen();
  });

  test('omits the number of a stop that would cover an earlier one', async () => {
    await renderMap({
      numberedMarkers: [QUEENSTOWN, QUEENSTOWN, AUCKLAND].map((stop, index) => ({
        ...stop,
        id: `${index}`,
        number: index + 1,
      })),
    });

    expect(screen.getAllByText(/^\d$/, HIDDEN).map((text) => text.props.children)).toEqual([1, 3]);
  });

  test('follows fitCoordinates', async () => {
    await renderMap({ fitCoordinates: [QUEENSTOWN] });

    screen.rerender(<OutlineMap accessibilityLabel="Route map" fitCoordinates={[AUCKLAND]} />);

    expect(screen.getByText('Auckland', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByText('Queenstown', HIDDEN)).toBeNull();
  });

  test('names only the main towns across the whole country', async () => {
    await renderMap();

    expect(screen.getByText('Dunedin', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByText('Glenorchy', HIDDEN)).toBeNull();
  });

  test('names small towns at a close zoom', async () => {
    await renderMap({ fitCoordinates: [QUEENSTOWN] });

    expect(screen.getByText('Glenorchy', HIDDEN)).toBeOnTheScreen();
  });

  test('shows Wellington and the Chatham Islands together, without the rest of the world', async () => {
    await renderMap({
      fitCoordinates: [
        { lat: -41.29, lng: 174.78 },
        { lat: -43.95, lng: -176.56 },
      ],
    });

    expect(screen.getByText('Wellington', HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText('Chatham Islands', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByText('Dunedin', HIDDEN)).toBeNull();
  });
});

// At zoom 9, 256 points span 0.703° of longitude. The first camera is centred on -45.043, 168.721.
describe('an interactive map', () => {
  const renderInteractiveMap = () => renderMap({ isInteractive: true, fitCoordinates: [QUEENSTOWN] });

  test('reports the tapped coordinates', async () => {
    const getCoordinatesAt = await renderInteractiveMap();

    expect(await getCoordinatesAt({ x: 512, y: 256 })).toEqual({
      lat: expect.closeTo(-45.043),
      lng: expect.closeTo(169.424),
    });
  });

  test('fits the coordinates to the left of the zoom buttons', async () => {
    const fitCoordinates = [QUEENSTOWN, { lat: QUEENSTOWN.lat, lng: 171 }];
    const getCoordinatesAt = await renderMap({ isInteractive: true, fitCoordinates });

    expect((await getCoordinatesAt({ x: 445, y: 256 })).lng).toBeGreaterThan(171);
  });

  test('pans with a drag', async () => {
    const getCoordinatesAt = await renderInteractiveMap();

    await performGesture('map-pan', [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -256 },
      { state: State.END, translationX: -256, velocityX: 0 },
    ]);

    expect((await getCoordinatesAt(CENTER)).lng).toBeCloseTo(169.424);
  });

  test('draws the area that a fling reaches', async () => {
    await renderInteractiveMap();

    await performGesture('map-pan', [{ state: State.END, translationX: 0, velocityX: -5000 }]);

    expect(screen.getByText('Oamaru', HIDDEN)).toBeOnTheScreen();
  });

  test('zooms about the centre of a pinch', async () => {
    const getCoordinatesAt = await renderInteractiveMap();

    await performGesture('map-pinch', [
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale: 2, focalX: 512, focalY: 256 },
    ]);

    expect((await getCoordinatesAt(CENTER)).lng).toBeCloseTo(169.072);
  });

  test('zooms in one level about a double tap', async () => {
    const getCoordinatesAt = await renderInteractiveMap();

    await performGesture('map-double-tap', [{ state: State.ACTIVE, x: 512, y: 256 }]);

    expect((await getCoordinatesAt(CENTER)).lng).toBeCloseTo(169.072);
  });

  test.each([
    ['Zoom in', 169.072],
    ['Zoom out', 170.127],
  ])('changes one level with "%s"', async (name, expectedEdgeLng) => {
    const getCoordinatesAt = await renderInteractiveMap();

    fireEvent.press(screen.getByRole('button', { name }));
    await finishAnimations();

    expect((await getCoordinatesAt({ x: 512, y: 256 })).lng).toBeCloseTo(expectedEdgeLng);
  });
});

test('has no touch target over a town label', async () => {
  await renderMap({ isInteractive: true, fitCoordinates: [QUEENSTOWN] });

  const anchorView = screen.UNSAFE_getAllByType(MapAnchor)[0].findByType('View');

  expect(anchorView).toHaveStyle({ pointerEvents: 'none' });
});
