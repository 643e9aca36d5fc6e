import { screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import { CategoryRow } from '../../src/components/home/CategoryRow';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

jest.mock('../../src/components/home/CategoryRow', () => ({ CategoryRow: jest.fn() }));

const RENDER_ERROR = new Error('Render failed');

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  CategoryRow.mockImplementation(() => {
    throw RENDER_ERROR;
  });
});

test('reports a render error and shows the fallback screen', async () => {
  const phone = await renderApp({ networkMode: 'offline' });

  expect(screen.getByText('We’ve wandered off the track')).toBeOnTheScreen();
  expect(phone.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('returns to Home from the fallback screen', async () => {
  await renderApp({ networkMode: 'offline' });
  CategoryRow.mockReturnValue(null);

  await pressControl('Start again');

  expect(await screen.findByText('Where to next?')).toBeOnTheScreen();
});

test('starts Firebase when no screen can render', async () => {
  await renderApp({ networkMode: 'offline', shouldCompleteLaunch: false });

  expect(getApps()).toHaveLength(1);
});
