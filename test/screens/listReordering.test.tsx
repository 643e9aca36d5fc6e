import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { restartApp } from '../support/renderApp';
import { renderSeededList } from '../support/renderSeededList';
import { openTab } from '../support/userActions';

const IOS_SCROLL_THRESHOLD = 10;

function getRowTitles() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

test('keeps a dragged order after a restart', async () => {
  const { phone } = await renderSeededList(['piha', 'raglan', 'napier']);
  const draggedIds = ['napier', 'piha', 'raglan'].map((slug) => getPlace(slug).id);
  phone.setNetworkMode('offline');

  fireEvent(screen.getByTestId('bucketList'), 'dragEnd', { data: draggedIds });
  await screen.findByText('Offline · 1 change waiting');
  await restartApp(phone);
  await openTab('My List');

  await waitFor(() => expect(getRowTitles()).toEqual(['Napier', 'Piha', 'Raglan']));
});

test('moves an item with the screen reader action', async () => {
  await renderSeededList(['piha', 'raglan']);

  fireEvent(screen.getByRole('link', { name: 'Piha' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(() => expect(getRowTitles()).toEqual(['Raglan', 'Piha']));
});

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
