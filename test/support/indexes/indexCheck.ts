import indexConfig from '../../../firestore.indexes.json';
import { findMissingIndexes } from './findMissingIndexes';

const missingIndexes = new Set();

// The emulator runs a query without its index, and a live project refuses it. This hook fails the test instead.
afterEach(() => {
  const descriptions = [...missingIndexes];
  missingIndexes.clear();
  if (descriptions.length > 0) throw new Error(`firestore.indexes.json lacks: ${descriptions.join('; ')}`);
});

export function checkQueryIndexes(structuredQuery) {
  findMissingIndexes(structuredQuery, indexConfig).forEach((description) => missingIndexes.add(description));
}

/** Checks the queries in the form-encoded body of a WebChannel request from the Firestore client SDK. */
export function checkRequestIndexes(requestBody: string) {
  for (const message of new URLSearchParams(requestBody).values()) {
    if (message.includes('"addTarget":{"query"'))
      checkQueryIndexes(JSON.parse(message).addTarget.query.structuredQuery);
  }
}
