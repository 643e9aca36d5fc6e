import { createNoteWrite, createPlaceTarget } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { getListQuery } from '../../src/services/list/listQuery';
import { admin, createTestUser, readCollection } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { reconnectPhone } from '../support/reconnectPhone';
import { waitForRejection } from '../support/waitForRejection';
import { waitUntil } from '../support/waitUntil';

const [PIHA, RAGLAN, NAPIER] = ['piha', 'raglan', 'napier'].map(getPlace);

async function createUserWithList(seedItems) {
  const user = await createTestUser();
  await seedListItems(admin, user.uid, seedItems);
  return user;
}

async function loadTitles(phone, user) {
  return (await phone.services.list.loadItems(user.uid))
    .filter((item) => !item.isRemoved)
    .map((item) => item.title);
}

/** Returns a phone that has received the user's list and then lost its connection. */
async function createOfflinePhone(user) {
  const phone = await createTestPhone({ user });
  await waitUntil(async () =>
    expect(await phone.services.queryStore.loadValue(getListQuery(user.uid))).not.toBeNull(),
  );
  phone.setNetworkMode('offline');
  return phone;
}

async function reconnectInOrder(...phones) {
  for (const phone of phones) {
    await reconnectPhone(phone);
  }
}

function readServerItems(user) {
  return readCollection(`users/${user.uid}/listItems`);
}

test('a phone that adds one item before loading 40 existing ones ends with 41', async () => {
  const user = await createTestUser();
  const phone = await createOfflinePhone(user);
  await seedListItems(
    admin,
    user.uid,
    BUNDLED_CONTENT.places.slice(-40).map((place) => place.slug),
  );

  await phone.services.list.addItems([createPlaceTarget(PIHA)]);
  await reconnectInOrder(phone);

  expect(await readServerItems(user)).toHaveLength(41);
  await waitUntil(async () => expect(await loadTitles(phone, user)).toHaveLength(41));
});

test('sends a change made offline after a restart', async () => {
  const user = await createTestUser();
  const phone = await createOfflinePhone(user);
  await phone.services.list.checkOffItem(createPlaceTarget(PIHA));

  await phone.restartServices();
  phone.setNetworkMode('online');

  await waitUntil(async () =>
    expect(await readServerItems(user)).toMatchObject([{ title: 'Piha', state: 'done' }]),
  );
});

test('sends a change after an outage that the system never reported', async () => {
  const user = await createTestUser();
  const phone = await createTestPhone({ user, networkMode: 'unreachable' });
  await phone.services.list.addItems([createPlaceTarget(PIHA)]);

  await reconnectInOrder(phone);

  expect(await readServerItems(user)).toMatchObject([{ title: 'Piha' }]);
});

test('a double tap queues one change', async () => {
  const user = await createTestUser();
  const { list } = (await createOfflinePhone(user)).services;

  await Promise.all([list.checkOffItem(createPlaceTarget(PIHA)), list.checkOffItem(createPlaceTarget(PIHA))]);

  expect(await list.queue.loadEntries(user.uid)).toHaveLength(1);
});

test('a stale snapshot does not undo a drag', async () => {
  const user = await createUserWithList(['piha', 'raglan', 'napier']);
  const phone = await createOfflinePhone(user);
  await phone.services.list.reorderItems([NAPIER.id, PIHA.id, RAGLAN.id]);
  const observedOrders = [];
  const recordOrder = () => observedOrders.push(loadTitles(phone, user).then(String));
  phone.services.queryStore.queryClient
    .getQueryCache()
    .subscribe(({ type }) => type === 'updated' && recordOrder());
  phone.services.list.queue.store.subscribe(recordOrder);

  await admin.firestore
    .doc(`users/${user.uid}/listItems/${NAPIER.id}`)
    .update({ note: 'Art deco', noteRevision: 1 });
  await reconnectInOrder(phone);
  await waitUntil(async () =>
    expect((await phone.services.list.loadItems(user.uid))[0].note).toBe('Art deco'),
  );

  expect([...new Set(await Promise.all(observedOrders))]).toEqual(['Napier,Piha,Raglan']);
});

describe('two accounts on one phone', () => {
  async function switchAccountWithUnsentChange() {
    const [firstUser, secondUser] = await Promise.all([createUserWithList(['raglan']), createTestUser()]);
    const phone = await createOfflinePhone(firstUser);
    await phone.services.list.addItems([createPlaceTarget(PIHA)]);
    await phone.services.session.signOut();
    phone.setNetworkMode('online');
    await phone.signIn(secondUser);
    return { phone, firstUser, secondUser };
  }

  test("the second user neither sees nor sends the first user's data", async () => {
    const { phone, firstUser, secondUser } = await switchAccountWithUnsentChange();

    await phone.services.list.addItems([createPlaceTarget(NAPIER)]);

    await waitUntil(async () =>
      expect(await readServerItems(secondUser)).toMatchObject([{ title: 'Napier' }]),
    );
    expect(await loadTitles(phone, secondUser)).toEqual(['Napier']);
    expect(await readServerItems(firstUser)).toMatchObject([{ title: 'Raglan' }]);
  });

  test("the unsent change is sent at the first user's next sign-in", async () => {
    const { phone, firstUser } = await switchAccountWithUnsentChange();

    await phone.services.session.signOut();
    await phone.signIn(firstUser);
    await phone.waitUntilSynced();

    expect(await readServerItems(firstUser)).toHaveLength(2);
  });
});

describe('two phones of one account', () => {
  async function createTwoPhones(seedItems) {
    const user = await createUserWithList(seedItems);
    const [firstPhone, secondPhone] = await Promise.all([createOfflinePhone(user), createOfflinePhone(user)]);
    return {
      user,
      firstPhone,
      secondPhone,
      firstList: firstPhone.services.list,
      secondList: secondPhone.services.list,
    };
  }

  test('adding on one phone does not reset a check-off from the other', async () => {
    const { user, firstPhone, secondPhone, firstList, secondList } = await createTwoPhones([]);

    await firstList.checkOffItem(createPlaceTarget(PIHA));
    await secondList.addItems([createPlaceTarget(PIHA)]);
    await reconnectInOrder(firstPhone, secondPhone);

    expect(await readServerItems(user)).toMatchObject([{ state: 'done' }]);
  });

  test('a note and a check-off both survive', async () => {
    const { user, firstPhone, secondPhone, firstList, secondList } = await createTwoPhones(['piha']);

    await firstList.setNote(PIHA.id, 'Low tide', '');
    await secondList.checkOffItem(createPlaceTarget(PIHA));
    await reconnectInOrder(secondPhone, firstPhone);

    expect(await readServerItems(user)).toMatchObject([{ state: 'done', note: 'Low tide' }]);
  });

  async function createNoteConflict(firstClockOffsetMs) {
    const { user, firstPhone, secondPhone, firstList, secondList } = await createTwoPhones(['piha']);
    const [item] = await firstList.loadItems(user.uid);
    const firstWrite = createNoteWrite(item, 'Low tide', new Date(Date.now() + firstClockOffsetMs));
    await firstList.queue.enqueueWrites(user.uid, [firstWrite]);
    await secondList.setNote(PIHA.id, 'Bring togs', '');
    await reconnectPhone(firstPhone);
    secondPhone.setNetworkMode('online');
    return { user, secondPhone, rejectedChange: await waitForRejection(secondPhone) };
  }

  test.each([-86_400_000, 86_400_000])(
    'two notes both survive with a clock offset of %d ms',
    async (offsetMs) => {
      const { user, rejectedChange } = await createNoteConflict(offsetMs);

      expect(await readServerItems(user)).toMatchObject([{ note: 'Low tide' }]);
      expect(rejectedChange).toMatchObject({
        description: 'Note on Piha: “Bring togs”',
        rejectionMessage: 'Another phone changed this note to “Low tide”. Retry to replace it.',
      });
    },
  );

  test('a retry replaces a note from a clock that is ahead', async () => {
    const { user, secondPhone, rejectedChange } = await createNoteConflict(86_400_000);

    await rejectedChange.retryChange();
    await secondPhone.waitUntilSynced();

    expect(await readServerItems(user)).toMatchObject([{ note: 'Bring togs' }]);
  });

  test('an older check-off that arrives last does not undo a newer un-check', async () => {
    const { user, firstPhone, secondPhone, firstList, secondList } = await createTwoPhones(['piha']);

    await firstList.checkOffItem(createPlaceTarget(PIHA));
    await secondList.checkOffItem(createPlaceTarget(PIHA));
    await secondList.uncheckItem(PIHA.id);
    await reconnectInOrder(secondPhone, firstPhone);

    expect(await readServerItems(user)).toMatchObject([{ state: 'todo' }]);
  });

  test('reordering does not bring back an item that the other phone removed', async () => {
    const { user, firstPhone, secondPhone, firstList, secondList } = await createTwoPhones([
      'piha',
      'raglan',
    ]);

    await firstList.removeItem(RAGLAN.id);
    await secondList.reorderItems([RAGLAN.id, PIHA.id]);
    await reconnectInOrder(firstPhone, secondPhone);

    await waitUntil(async () => expect(await loadTitles(secondPhone, user)).toEqual(['Piha']));
  });
});
