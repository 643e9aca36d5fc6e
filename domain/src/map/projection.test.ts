import { calculateDistanceKm } from '../common';
import { getMapBounds, MAINLAND_BOUNDS } from './bounds';
import { createLinePath, projectCoordinates, unprojectPoint } from './projection';

const WELLINGTON = { lat: -41.2866, lng: 174.7756 };
const CHATHAM_ISLANDS = { lat: -43.95, lng: -176.56 };

describe('across longitude 180°', () => {
  test('Wellington is 767 km from the Chatham Islands', () => {
    expect(calculateDistanceKm(WELLINGTON, CHATHAM_ISLANDS)).toBeCloseTo(767, -0.5);
  });

  test('the bounds of Wellington and the Chatham Islands are 8.66° wide', () => {
    expect(getMapBounds([WELLINGTON, CHATHAM_ISLANDS]).width).toBeCloseTo(8664.4);
  });
});

describe('projection', () => {
  test.each([WELLINGTON, CHATHAM_ISLANDS])(
    'unprojectPoint inverts projectCoordinates for %j',
    ({ lat, lng }) => {
      expect(unprojectPoint(projectCoordinates({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lng: expect.closeTo(lng, 8),
      });
    },
  );

  test('a pole has a finite position', () => {
    expect(projectCoordinates({ lat: -90, lng: 0 }).y).toBeLessThan(200_000);
  });

  test('createLinePath rounds to whole map units', () => {
    expect(
      createLinePath([
        { lat: -34, lng: 166 },
        { lat: -35, lng: 167.0004 },
      ]),
    ).toBe('M0 0L1000 1213');
  });
});

test('the bounds of no coordinates are the mainland', () => {
  expect(getMapBounds([])).toBe(MAINLAND_BOUNDS);
});
