import { screen } from '@testing-library/react-native';
import { seedListItems, type SeedItem } from '../../dev/seed/seedListItems';
import { admin, createTestUser } from './admin';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

/** Signs in a new user who has `seedItems`, and waits for them on My List. */
export async function renderSeededList(seedItems: SeedItem[]) {
  const user = await createTestUser();
  await seedListItems(admin, user.uid, seedItems);
  const phone = await renderApp({ user });
  await openTab('My List');
  await screen.findByText(/Parks Visited|Your list is empty/);
  return { phone, user };
}
