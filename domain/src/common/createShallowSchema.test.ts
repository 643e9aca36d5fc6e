import { createShallowArraySchema, createShallowSchema } from './createShallowSchema';
import { coordinatesSchema } from './fields';

const shallowSchema = createShallowSchema(coordinatesSchema);
const shallowArraySchema = createShallowArraySchema(coordinatesSchema);

test('returns a value that has every field without copying it', () => {
  const coordinates = { lat: -41.29, lng: 174.78 };

  expect(shallowSchema.validateSync(coordinates)).toBe(coordinates);
});

test.each([{ lat: -41.29 }, 'text', 0, null, undefined])('rejects %j', (value) => {
  expect(shallowSchema.isValidSync(value)).toBe(false);
});

test('returns an array whose elements have every field without copying it', () => {
  const points = [{ lat: -41.29, lng: 174.78 }];

  expect(shallowArraySchema.validateSync(points)).toBe(points);
});

test.each([[[{ lat: -41.29, lng: 174.78 }, { lat: -41.29 }]], [{ lat: -41.29, lng: 174.78 }], [null]])(
  'rejects %j as an array',
  (value) => {
    expect(shallowArraySchema.isValidSync(value)).toBe(false);
  },
);
