import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { seedTrip } from '../../dev/seed/seedTrip';
import { FeedbackContext } from '../../src/contexts/FeedbackContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { useTripFeed } from '../../src/hooks/trips/useTripFeed';
import { createIsolatedProjectId, createTestUser } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';

test('pages through events that have the same time', async () => {
  const projectId = createIsolatedProjectId();
  const user = await createTestUser();
  const events = Array.from({ length: 60 }, () => ({
    text: 'Kia ora',
    occurredAt: '2027-01-04T00:00:00.000Z',
  }));
  const trip = await seedTrip(getEmulatorAdmin(projectId), user.uid, { events });
  const { services } = await createTestPhone({ user, projectId });
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const feedback = { showToast: jest.fn(), requestConfirmation: jest.fn() };
  const { result } = renderHook(() => useTripFeed(trip), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryStore.queryClient}>
          <FeedbackContext value={feedback}>{children}</FeedbackContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current.items).toHaveLength(50));

  result.current.loadOlderEvents();

  await waitFor(() => expect(result.current.items).toHaveLength(60));
  expect(result.current.hasOlderEvents).toBe(false);
});
