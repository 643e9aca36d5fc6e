import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderSeededList } from '../support/renderSeededList';

const IOS_SCROLL_THRESHOLD = 10;

test('activates the drag gesture only after the distance at which a scroll starts', async () => {
  await renderSeededList(['piha']);

  expect(screen.getByTestId('bucketList').props.activationDistance).toBeGreaterThan(IOS_SCROLL_THRESHOLD);
});

test('activates the drag gesture at once while a row is lifted', async () => {
  await renderSeededList(['piha']);

  fireEvent(screen.getByTestId('bucketList'), 'dragBegin', 0);

  expect(screen.getByTestId('bucketList').props.activationDistance).toBeLessThan(IOS_SCROLL_THRESHOLD);
});

test('restores the activation distance when the list changes during a drag', async () => {
  await renderSeededList(['piha']);
  fireEvent(screen.getByTestId('bucketList'), 'dragBegin', 0);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Piha' }));
  await screen.findByText('1 of 1 done');

  expect(screen.getByTestId('bucketList').props.activationDistance).toBeGreaterThan(IOS_SCROLL_THRESHOLD);
});

test('remounts a row that is dropped below the Done heading, which clears its translation', async () => {
  await renderSeededList(['piha']);
  const list = screen.getByTestId('bucketList');
  const draggedRow = screen.getByRole('link', { name: 'Piha' });

  fireEvent(list, 'dragEnd', { from: 0, to: 1, data: list.props.data.toReversed() });

  await waitFor(() => expect(screen.getByRole('link', { name: 'Piha' }) === draggedRow).toBe(false));
});
