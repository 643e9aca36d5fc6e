import { getPlace } from '../../../dev/seed/getPlace';
import { createPlaceEdit, rebasePlaceEdit } from './placeEdit';

const PIHA = getPlace('piha');

function createEdit(changes) {
  const edit = createPlaceEdit(PIHA.id, PIHA, 'first');
  return { ...edit, values: { ...edit.values, ...changes } };
}

describe('rebasePlaceEdit', () => {
  test('combines changes to different fields', () => {
    const result = rebasePlaceEdit(createEdit({ summary: 'Mine' }), { ...PIHA, name: 'Theirs' }, 'second');

    expect(result).toMatchObject({
      edit: { values: { summary: 'Mine', name: 'Theirs' } },
      conflictingFieldNames: [],
    });
  });

  test('names a field that both versions changed and takes the server value', () => {
    const result = rebasePlaceEdit(createEdit({ summary: 'Mine' }), { ...PIHA, summary: 'Theirs' }, 'second');

    expect(result).toMatchObject({
      edit: { values: { summary: 'Theirs' } },
      conflictingFieldNames: ['summary'],
    });
  });

  test('converts an edit of a deleted place to a new place without the deleted photos', () => {
    const { edit } = rebasePlaceEdit(createEdit({ summary: 'Mine' }), null, 'second');

    expect(edit).toMatchObject({
      baseUpdatedAt: null,
      values: { name: 'Piha', summary: 'Mine', photos: [] },
    });
  });
});
