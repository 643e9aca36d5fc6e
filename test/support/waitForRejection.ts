import type { TestPhone } from './createTestPhone';
import { waitUntil } from './waitUntil';

/** Resolves with the phone's oldest unsent change once it is rejected. */
export function waitForRejection(phone: TestPhone) {
  return waitUntil(() => {
    const [change] = phone.services.writeQueues.store.getState().changes;
    expect(change?.rejectionMessage).toEqual(expect.any(String));
    return change;
  });
}
