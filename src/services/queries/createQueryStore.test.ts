import { string } from 'yup';
import { createInMemoryStorage } from '../../../test/support/createInMemoryStorage';
import { createLocalStore } from '../storage/createLocalStore';
import { createQueryStore } from './createQueryStore';

const QUERY = { key: 'device/value', schema: string().required(), staleTimeMs: 0 };

function startQueryStore(storage = createInMemoryStorage()) {
  return createQueryStore(createLocalStore(storage, { recordError: jest.fn() }), { assertOnline: jest.fn() });
}

test('restores a fetched value at the next launch', async () => {
  const storage = createInMemoryStorage();

  await startQueryStore(storage).refreshValue({ ...QUERY, fetchValue: async () => 'fetched' });

  expect(await startQueryStore(storage).loadValue(QUERY)).toBe('fetched');
});

test('keeps the stored value when a refresh fails', async () => {
  const queryStore = startQueryStore();
  await queryStore.saveValue(QUERY, 'stored');

  await expect(
    queryStore.refreshValue({ ...QUERY, fetchValue: () => Promise.reject(new Error('unavailable')) }),
  ).rejects.toThrow('unavailable');

  expect(await queryStore.loadValue(QUERY)).toBe('stored');
});

test('fetches again when the value is updated during a request', async () => {
  const queryStore = startQueryStore();
  const fetchValue = jest
    .fn()
    .mockImplementationOnce(() => queryStore.updateValue(QUERY, () => 'acknowledged').then(() => 'stale'))
    .mockResolvedValueOnce('current');

  expect(await queryStore.refreshValue({ ...QUERY, fetchValue })).toBe('current');
});

test('applies concurrent updates in order', async () => {
  const storage = createInMemoryStorage();
  const queryStore = startQueryStore(storage);

  await Promise.all(
    ['a', 'b', 'c'].map((letter) => queryStore.updateValue(QUERY, (value) => (value ?? '') + letter)),
  );

  expect(await startQueryStore(storage).loadValue(QUERY)).toBe('abc');
});

test('does not publish a device value that could not be stored', async () => {
  const queryStore = startQueryStore(Object.assign(createInMemoryStorage(), { capacity: 0 }));

  await expect(queryStore.saveValue(QUERY, 'unsaved')).rejects.toThrow('Failed to store');

  expect(await queryStore.loadValue(QUERY)).toBeNull();
});
