import { calculateCarGuidance, describeRelativeDirection, isAccuracyPoor, unwrapAngle } from './carGuidance';

const POSITION = { lat: -41, lng: 174, accuracyM: 5 };

test.each([
  [50, false],
  [50.1, true],
  [null, true],
])('isAccuracyPoor(%s) is %s', (accuracyM, expected) => {
  expect(isAccuracyPoor(accuracyM)).toBe(expected);
});

test.each([
  [{ lat: -40.999, lng: 173.9999, accuracyM: 5 }, '112 m', 'north, in a straight line'],
  [{ lat: -41, lng: 174.02, accuracyM: 5 }, '1.7 km', 'east, in a straight line'],
  [{ lat: -41.1, lng: 173.87, accuracyM: null }, '16 km', 'south-west, in a straight line'],
  [{ lat: -41.00005, lng: 174, accuracyM: 5 }, 'Right here', 'within about 10 m of you'],
  [{ lat: -41.001, lng: 174, accuracyM: 120 }, 'In this area', 'within about 120 m of you'],
])('describes a spot at %j as "%s"', (spot, headline, caption) => {
  expect(calculateCarGuidance(POSITION, spot)).toMatchObject({ headline, caption });
});

test('points east across longitude 180°', () => {
  expect(calculateCarGuidance({ ...POSITION, lng: 179.999 }, { ...POSITION, lng: -179.999 })).toMatchObject({
    headline: '168 m',
    caption: 'east, in a straight line',
  });
});

test.each([
  [5, 355, 'Straight ahead'],
  [90, 0, 'At 3 o’clock'],
  [10, 190, 'At 6 o’clock'],
])('describes bearing %i° at heading %i° as "%s"', (bearingDegrees, headingDegrees, expected) => {
  expect(describeRelativeDirection(bearingDegrees, headingDegrees)).toBe(expected);
});

test.each([
  [359, 1, 361],
  [1, 359, -1],
  [725, -10, 710],
])('turns from %i° to %i° as %i°', (currentDegrees, targetDegrees, expectedDegrees) => {
  expect(unwrapAngle(currentDegrees, targetDegrees)).toBe(expectedDegrees);
});
