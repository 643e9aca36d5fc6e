import { createShallowSchema } from './createShallowSchema';
import { coordinatesSchema } from './fields';

const shallowSchema = createShallowSchema(coordinatesSchema);

test('returns a value that has every field without copying it', () => {
  const coordinates = { lat: -41.29, lng: 174.78 };

  expect(shallowSchema.validateSync(coordinates)).toBe(coordinates);
});

test.each([{ lat: -41.29 }, 'text', 0, null, undefined])('rejects %j', (value) => {
  expect(shallowSchema.isValidSync(value)).toBe(false);
});
