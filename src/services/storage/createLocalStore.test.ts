import { string } from 'yup';
import { createInMemoryStorage } from '../../../test/support/createInMemoryStorage';
import { StorageError } from '../errors';
import { createLocalStore } from './createLocalStore';

const textSchema = string().required();

function createFixture() {
  const storage = createInMemoryStorage();
  const crashReporter = { recordError: jest.fn() };
  return { storage, crashReporter, localStore: createLocalStore(storage, crashReporter) };
}

test('reads a record of format version 1', async () => {
  const { storage, localStore } = createFixture();
  storage.values.set('device/note', '{"version":1,"savedAtMs":1,"value":"Wānaka"}');

  expect(await localStore.readValue('device/note', textSchema)).toBe('Wānaka');
});

test.each(['{"version":1,"sav', '{"version":1,"savedAtMs":1,"value":{}}'])(
  'quarantines the corrupt record %s',
  async (text) => {
    const { storage, localStore } = createFixture();
    storage.values.set('device/note', text);

    expect(await localStore.readValue('device/note', textSchema)).toBeNull();
    expect([...storage.values]).toEqual([['quarantine/device/note', text]]);
  },
);

test('evicts the least recently written cache value beyond the cache limit', async () => {
  const { localStore } = createFixture();

  for (const name of ['a', 'b', 'c', 'a', 'd'])
    await localStore.writeValue(`cache/${name}`, 'x'.repeat(450_000));

  expect((await localStore.listKeys()).sort()).toEqual(['cache/a', 'cache/c', 'cache/d']);
});

test('counts cache values from an earlier launch toward the cache limit', async () => {
  const { storage, crashReporter, localStore } = createFixture();
  for (const name of ['a', 'b', 'c']) await localStore.writeValue(`cache/${name}`, 'x'.repeat(450_000));

  await createLocalStore(storage, crashReporter).writeValue('cache/d', 'x'.repeat(450_000));

  expect(await localStore.listKeys()).toEqual(['cache/b', 'cache/c', 'cache/d']);
});

test('evicts the cache to make room for user data', async () => {
  const { storage, localStore } = createFixture();
  storage.capacity = 1000;
  await localStore.writeValue('cache/posts', 'x'.repeat(900));

  await localStore.writeValue('device/carSpot', 'x'.repeat(500));

  expect(await localStore.listKeys()).toEqual(['device/carSpot']);
});

test('rejects with StorageError when user data does not fit', async () => {
  const { storage, localStore } = createFixture();
  storage.capacity = 0;

  await expect(localStore.writeValue('device/carSpot', 'x')).rejects.toThrow(StorageError);
});

test("removes one user's values, cached ones included", async () => {
  const { localStore } = createFixture();
  for (const key of ['user/a/list', 'cache/user/a/posts', 'user/ab/list'])
    await localStore.writeValue(key, 'x');

  await localStore.removeUserValues('a');

  expect(await localStore.listKeys()).toEqual(['user/ab/list']);
});
