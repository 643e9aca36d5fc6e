import { screen, waitFor } from '@testing-library/react-native';
import { PlaceRow } from '../../src/components/places/PlaceRow';
import { renderSeededList } from '../support/renderSeededList';
import { pressControl } from '../support/userActions';

jest.mock('../../src/components/places/PlaceRow', () => ({
  PlaceRow: jest.fn(jest.requireActual('../../src/components/places/PlaceRow').PlaceRow),
}));

function getRenderedTitles() {
  return [...new Set(jest.mocked(PlaceRow).mock.calls.map(([props]) => props.title))];
}

test.each([
  { action: 'a check-off', title: 'Piha' },
  { action: 'an un-check', title: 'Cathedral Cove' },
])('re-renders no other row from $action until its acknowledgement', async ({ title }) => {
  const { phone } = await renderSeededList([
    'milford-sound',
    'piha',
    'cape-reinga',
    { slug: 'cathedral-cove', doneAt: '2027-01-05T00:00:00.000Z' },
    { slug: 'lake-tekapo', doneAt: '2027-01-04T00:00:00.000Z' },
  ]);
  jest.mocked(PlaceRow).mockClear();

  await pressControl(new RegExp(title), 'checkbox');
  await screen.findByRole('button', { name: 'Undo' });
  await waitFor(() => expect(phone.services.list.queue.store.getState().entries).toEqual([]));

  expect(getRenderedTitles()).toEqual([expect.stringContaining(title)]);
});
