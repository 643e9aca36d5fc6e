import { getApps } from 'firebase/app';
import { createTestPhone } from '../support/createTestPhone';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

test.each(['online', 'offline'])(
  'does not start Firebase before the first screen while %s',
  async (networkMode) => {
    const { services } = await createTestPhone({ networkMode, shouldCompleteLaunch: false });

    await waitUntil(() => expect(services.session.store.getState().isLoaded).toBe(true));

    expect(getApps()).toHaveLength(0);
  },
);

test('starts Firebase once the first screen is displayed', async () => {
  await renderApp({ shouldCompleteLaunch: false });

  await waitUntil(() => expect(getApps()).toHaveLength(1));
});
