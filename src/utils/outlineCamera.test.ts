import { unprojectCamera } from '@fantail/domain';
import { getMapPoint, getScreenPoint, panCamera, zoomCamera } from './outlineCamera';

const SIZE = { width: 400, height: 800 };
const CAMERA = { x: 6000, y: 9000, resolution: 10 };
const FOCAL_POINT = { x: 300, y: 100 };

test('a pan moves the content with the finger', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -50 });

  expect(getScreenPoint({ x: 6000, y: 9000 }, camera, SIZE)).toEqual({ x: 230, y: 350 });
});

test('a pan stops at the edge of the outline', () => {
  expect(panCamera(CAMERA, { x: -9000, y: 9000 })).toEqual({ x: 18_200, y: 0, resolution: 10 });
});

test.each([0.5, 2, 1000])('a zoom by %d keeps the focal point in place', (factor) => {
  const camera = zoomCamera(CAMERA, factor, FOCAL_POINT, SIZE);

  expect(getMapPoint(FOCAL_POINT, camera, SIZE)).toEqual({
    x: expect.closeTo(7000),
    y: expect.closeTo(6000),
  });
});

test.each([
  [1000, 12],
  [0.001, 3],
])('a zoom by %d stops at level %d', (factor, expectedZoom) => {
  expect(unprojectCamera(zoomCamera(CAMERA, factor, FOCAL_POINT, SIZE)).zoom).toBe(expectedZoom);
});
