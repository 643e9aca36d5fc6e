/** For a transaction on a document that a burst of calls can lock, which can exhaust the default of 5 attempts. */
export const CONTENDED_TRANSACTION_OPTIONS = { maxAttempts: 10 };
