import type { TestPhone } from './createTestPhone';

/** Restores the connection, and resolves when every queued write is acknowledged. */
export async function reconnectPhone(phone: TestPhone) {
  phone.setNetworkMode('online');
  await phone.waitUntilSynced();
}
