import { FUNCTIONS_REGION } from '@fantail/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DEV_API_KEY, DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/environment';
import type { TestLogin } from '../../dev/testLogins';
import { createTestUser } from './admin';

const ACCOUNTS_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Creates a user and returns their login with an ID token. */
export async function createTestCaller(fields?: Partial<TestLogin>) {
  const login = await createTestUser(fields);
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: JSON.stringify({ sub: login.uid }),
  });
  const { idToken } = await postJson(`${ACCOUNTS_URL}:signInWithIdp?key=${DEV_API_KEY}`, {
    postBody: String(postBody),
    requestUri: `http://${LOOPBACK_HOST}`,
  });
  return { ...login, idToken: String(idToken) };
}

/** Registers an address with a password, without verifying it, and returns the ID token. */
export async function createUnverifiedCaller() {
  const { idToken } = await postJson(`${ACCOUNTS_URL}:signUp?key=${DEV_API_KEY}`, {
    email: `${randomUUID()}@fantail.example`,
    password: randomUUID(),
  });
  assert(idToken);
  return { idToken: String(idToken) };
}

/** Calls a function on the emulator. A refusal rejects with an error whose `code` is like "permission-denied". */
export async function invokeCallable(name: string, caller: { idToken: string } | null, data: unknown) {
  const headers = caller ? { Authorization: `Bearer ${caller.idToken}` } : {};
  const { result, error } = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
  if (error)
    throw Object.assign(new Error(error.message), { code: error.status.toLowerCase().replaceAll('_', '-') });
  return result;
}
