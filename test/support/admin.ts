import { deleteApp, getApps } from 'firebase-admin/app';
import { Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createLogin } from '../../dev/seed/createLogin';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import type { TestLogin } from '../../dev/testLogins';
import { checkQueryIndexes } from './indexes/indexCheck';

/** The Admin SDK on the project that all tests share. Tests stay independent by creating their own users. */
export const admin = getEmulatorAdmin();

// The Admin SDK serializes every query through this method, including those of handlers that a test calls.
const { toStructuredQuery } = Query.prototype;
Query.prototype.toStructuredQuery = function serializeCheckedQuery() {
  const structuredQuery = toStructuredQuery.call(this);
  checkQueryIndexes(structuredQuery);
  return structuredQuery;
};

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function createTestUser(fields?: Partial<TestLogin>) {
  return createLogin(admin, fields);
}

/** Returns the id of a project whose Firestore database is empty and has no functions. */
export function createIsolatedProjectId() {
  return `demo-${randomUUID().slice(0, 18)}`;
}

export async function readDocument(path: string) {
  return (await admin.firestore.doc(path).get()).data();
}

export async function readCollection(path: string) {
  return (await admin.firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}
