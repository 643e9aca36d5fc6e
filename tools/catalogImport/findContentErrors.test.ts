import { BUNDLED_CONTENT } from '../../content';
import { getPlace } from '../../dev/seed/getPlace';
import { findContentErrors } from './findContentErrors';

const PIHA = getPlace('piha');
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function findPlaceErrors(...places) {
  return findContentErrors({ categories: BUNDLED_CONTENT.categories, places });
}

test('finds no error in the bundled guide', () => {
  expect(findContentErrors(BUNDLED_CONTENT)).toEqual([]);
});

test('names the place of an invalid field', () => {
  expect(findPlaceErrors({ ...PIHA, status: 'live' })).toEqual([
    'Piha: status must be one of the following values: draft, published',
  ]);
});

test('names both places that share an id', () => {
  expect(findPlaceErrors(PIHA, { ...PIHA, name: 'North Piha' })).toEqual([
    `Piha: id ${PIHA.id} is also the id of North Piha`,
  ]);
});

test('names an unknown category', () => {
  expect(findPlaceErrors({ ...PIHA, categoryId: UNKNOWN_ID })).toEqual([
    `Piha: categoryId ${UNKNOWN_ID} is not in categories.json`,
  ]);
});
