import { calculateBearingDegrees, calculateDistanceKm } from './distance';

const WELLINGTON = { lat: -41.2866, lng: 174.7756 };
const CHATHAM_ISLANDS = { lat: -43.95, lng: -176.56 };

test('measures the short way across longitude 180°', () => {
  expect(calculateDistanceKm(WELLINGTON, CHATHAM_ISLANDS)).toBeCloseTo(767, -1);
});

test('points east-south-east from Wellington to the Chatham Islands', () => {
  expect(calculateBearingDegrees(WELLINGTON, CHATHAM_ISLANDS)).toBeCloseTo(116, -1);
});

test('returns a westward bearing as a positive angle', () => {
  expect(calculateBearingDegrees(WELLINGTON, { ...WELLINGTON, lng: 174.77 })).toBeCloseTo(270, 1);
});
