import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../support/renderApp';
import { enterSearchQuery, pressControl } from '../support/userActions';

async function openRegionSheet() {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderApp({ networkMode: 'offline' });
  await enterSearchQuery('Piha');
  await pressControl('Region: All regions');
  await screen.findByRole('radio', { name: 'All regions' });
}

test('hides the screen under an open sheet', async () => {
  await openRegionSheet();

  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Back' }).length).toBe(0));
});

test('exposes the screen again when the sheet closes', async () => {
  await openRegionSheet();

  await pressControl('All regions', 'radio');

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
