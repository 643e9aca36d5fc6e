import { screen, waitFor } from '@testing-library/react-native';
import { seedTrip } from '../../dev/seed/seedTrip';
import { PENDING_ACTION_QUERY } from '../../src/services/auth/pendingAction';
import { admin, createTestUser, readCollection } from '../support/admin';
import { renderApp } from '../support/renderApp';
import { renderSignIn } from '../support/renderSignIn';
import { openPlace, pressControl } from '../support/userActions';

describe('provider sign-in', () => {
  test('shows progress on the pressed button', async () => {
    const phone = await renderSignIn();
    phone.selectLogin.mockReturnValue(new Promise(() => undefined));

    await pressControl('Continue with Apple');

    expect(await screen.findByRole('button', { name: 'Continue with Apple', busy: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  });

  test('keeps the pending action while the server is unreachable', async () => {
    const phone = await renderSignIn();
    phone.selectLogin.mockResolvedValue(await createTestUser());
    phone.setNetworkMode('unreachable');

    await pressControl('Continue with Google');
    await screen.findByText(/Can’t reach Fantail/);
    phone.setNetworkMode('online');
    await pressControl('Continue with Google');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('keeps the pending action after a refusal', async () => {
    const phone = await renderSignIn();
    const disabledUser = await createTestUser();
    await admin.auth.updateUser(disabledUser.uid, { disabled: true });
    phone.selectLogin.mockResolvedValueOnce(disabledUser).mockResolvedValue(await createTestUser());

    await pressControl('Continue with Google');
    await screen.findByText(/This account has been disabled/);
    await pressControl('Continue with Apple');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('clears the pending action when Sign in is closed', async () => {
    const { storage } = await renderSignIn();
    await waitFor(() => expect(storage.values.has('device/pendingAction')).toBe(true));

    await pressControl('Close');

    await waitFor(() => expect(storage.values.has('device/pendingAction')).toBe(false));
  });
});

describe('a pending action', () => {
  test('is dropped when it is older than a day', async () => {
    const user = await createTestUser();
    const phone = await renderSignIn();
    await waitFor(() => expect(phone.storage.values.has('device/pendingAction')).toBe(true));
    await phone.services.queryStore.updateValue(
      PENDING_ACTION_QUERY,
      (record) => record && { ...record, requestedAt: new Date(Date.now() - 25 * 3_600_000).toISOString() },
    );

    await phone.signIn(user);
    await waitFor(() => expect(phone.storage.values.has('device/pendingAction')).toBe(false));

    expect(await phone.services.list.loadItems(user.uid)).toEqual([]);
  });

  test('adds its check-off to a trip that was started on another phone', async () => {
    const user = await createTestUser();
    const { id: tripId } = await seedTrip(admin, user.uid);
    (await renderApp()).selectLogin.mockResolvedValue(user);
    await openPlace('piha');
    await pressControl('Check Off');

    await pressControl('Continue with Google');

    await waitFor(async () =>
      expect(await readCollection(`trips/${tripId}/events`)).toMatchObject([{ kind: 'check_off' }]),
    );
  });
});
