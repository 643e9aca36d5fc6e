import { postContentSchema } from './postSchemas';

const VALID_TIP = { kind: 'tip', text: 'Go at low tide', rating: null, photoKeys: [] };

test.each([
  [{ text: '123456789' }, 'Write at least 10 characters'],
  [{ text: '  short \n\n\n   ' }, 'Write at least 10 characters'],
  [{ text: '' }, 'Write at least 10 characters'],
  [{ text: 'a'.repeat(1001) }, 'Keep it to 1000 characters'],
  [{ text: '🥝'.repeat(501) }, 'Keep it to 1000 characters'],
  [{ kind: 'recommendation' }, 'Choose 1 to 5 stars'],
  [{ kind: 'recommendation', rating: 0 }, 'Choose 1 to 5 stars'],
  [{ kind: 'recommendation', rating: 4.5 }, 'Choose 1 to 5 stars'],
  [{ kind: 'photo' }, 'Add at least one photo'],
  [{ photoKeys: ['1', '2', '3', '4', '5', '6'] }, 'Add up to 5 photos'],
  [{ photoKeys: ['1', '1'] }, 'Add each photo only once'],
])('refuses invalid content %#', (fields, expectedMessage) => {
  expect(() => postContentSchema.validateSync({ ...VALID_TIP, ...fields })).toThrow(expectedMessage);
});

test.each([
  { text: '1234567890' },
  { text: 'ā'.repeat(1000) },
  { kind: 'recommendation', rating: 5 },
  { kind: 'photo', text: '', photoKeys: ['1', '2', '3', '4', '5'] },
])('accepts valid content %#', (fields) => {
  expect(postContentSchema.isValidSync({ ...VALID_TIP, ...fields })).toBe(true);
});

test('drops the rating of a post that is not a recommendation', () => {
  expect(postContentSchema.validateSync({ ...VALID_TIP, rating: 4 }).rating).toBeNull();
});
