import { tripTitleField } from './tripSchemas';

test('collapses the whitespace in a title', () => {
  expect(tripTitleField.validateSync('  Summer \n in   Wānaka ')).toBe('Summer in Wānaka');
});
