import { signInAccount } from './faultModel';

function clearFaults({ phone }) {
  phone.storage.capacity = Infinity;
  // Passing through the offline mode ends stalled requests at once, instead of after their timeout.
  phone.setNetworkMode('offline');
  phone.setNetworkMode('online');
}

export const FAULT_COMMANDS = {
  clearFaults,
  disconnectNetwork: ({ phone }) => phone.setNetworkMode('offline'),
  resetConnections: ({ phone }) => phone.setNetworkMode('unreachable'),
  stallNetwork: ({ phone }) => phone.setNetworkMode('stalled'),
  dropAcknowledgements: ({ phone }) => phone.setNetworkMode('unacknowledged'),
  restartApp: ({ phone }) => phone.restartServices(),
  exhaustStorage: ({ phone }) => Object.assign(phone.storage, { capacity: 0 }),

  async switchAccount({ phone, accounts }) {
    clearFaults({ phone });
    await phone.services.session.signOut();
    accounts.reverse();
    await signInAccount(phone, accounts[0]);
  },
};
