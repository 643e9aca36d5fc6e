import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { setUserRole } from '../../functions/src/editor/userRoles';
import { admin, createTestUser, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { createEntryName, openEditorMode, readEntry, renderEditorMode } from '../support/editorActions';
import { EDITOR_UID } from '../support/editorFixtures';
import { createNamedUser } from '../support/postActions';
import { renderApp } from '../support/renderApp';
import { fillField, openTab, pressControl } from '../support/userActions';

describe('reported posts', () => {
  async function renderReportedPost() {
    const author = await createNamedUser();
    const post = await seedPost(admin, author, {
      placeId: getPlace('mount-eden').id,
      status: 'hidden',
      hiddenBy: 'reports',
      reportCount: 3,
    });
    const phone = await renderEditorMode();
    await pressControl('Reported posts');
    const cardLabel = `Reported post by ${author.displayName}`;
    return { author, phone, post, cardLabel, card: within(await screen.findByLabelText(cardLabel)) };
  }

  test('restores a post from the queue', async () => {
    const { card, cardLabel, post } = await renderReportedPost();

    fireEvent.press(card.getByLabelText('Restore'));
    await pressControl('Restore post');

    await screen.findByText('Post restored');
    expect(screen.queryByLabelText(cardLabel)).toBeNull();
    expect((await readDocument(`posts/${post.id}`)).status).toBe('visible');
  });

  test('hides a post with the chosen reason', async () => {
    const { card, post } = await renderReportedPost();

    fireEvent.press(card.getByLabelText('Hide'));
    await pressControl('Unsafe or misleading', 'radio');

    await screen.findByText('Post hidden');
    expect(await readDocument(`posts/${post.id}`)).toMatchObject({
      hiddenBy: 'editor',
      hiddenReason: 'unsafe',
    });
  });

  test('suspends an author', async () => {
    const { author } = await renderReportedPost();

    await pressControl(`Suspend ${author.displayName}`);
    await pressControl('Suspend author');
    await screen.findByText(`${author.displayName} is suspended`);
    expect((await readDocument(`users/${author.uid}`)).isSuspended).toBe(true);
  });

  test('marks the suspension button as busy during its request', async () => {
    const { author, phone } = await renderReportedPost();
    jest.spyOn(phone.services.editor, 'setUserSuspension').mockReturnValue(new Promise(() => undefined));
    const name = `Suspend ${author.displayName}`;

    await pressControl(name);
    await pressControl('Suspend author');

    expect(await screen.findByRole('button', { name, busy: true })).toBeDisabled();
  });

  test('reinstates a suspended author from the Suspended tab', async () => {
    const { author } = await renderReportedPost();
    await pressControl(`Suspend ${author.displayName}`);
    await pressControl('Suspend author');
    await screen.findByText(`${author.displayName} is suspended`);

    await pressControl('Suspended', 'tab');
    await pressControl(`Reinstate ${author.displayName}`);
    await pressControl('Reinstate author');
    await screen.findByText(`${author.displayName} can post again`);
    expect((await readDocument(`users/${author.uid}`)).isSuspended).toBe(false);
  });
});

describe('categories', () => {
  async function createCategory() {
    const name = createEntryName();
    await renderEditorMode();
    await pressControl('Categories');
    await pressControl('New category');
    await fillField('Name', name);
    await fillField('Singular name', 'Cove');
    await pressControl('Red', 'radio');
    await pressControl('fish', 'radio');
    await pressControl('Save category');
    await screen.findByText('Category saved');
    return readEntry('categories', name);
  }

  test('creates a category with a colour and an icon', async () => {
    expect(await createCategory()).toMatchObject({
      singularName: 'Cove',
      color: '#c62839',
      iconName: 'fish',
    });
  });

  test('deletes an unused category', async () => {
    const { name } = await createCategory();

    await pressControl(`Edit ${name}`);
    await pressControl('Delete category');
    await pressControl('Delete');

    await screen.findByText('Category deleted');
    expect(await readEntry('categories', name)).toBeUndefined();
  });

  test('offers another editor’s newer version after a refused save', async () => {
    const { id, name } = await createCategory();
    await pressControl(`Edit ${name}`);
    await admin.firestore
      .doc(`categories/${id}`)
      .update({ singularName: 'Inlet', updatedAt: new Date().toISOString() });

    await pressControl('Save category');
    await pressControl('Load the latest version');
    await pressControl('Use theirs');

    expect(await screen.findByDisplayValue('Inlet')).toBeOnTheScreen();
  });

  test('explains why a category in use cannot be deleted', async () => {
    await renderEditorMode();
    await pressControl('Categories');

    await pressControl('Edit National Parks');

    expect(await screen.findByText(/^In use by \d+ places/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete category')).toBeNull();
  });

  test('requests the order that the editor arranged', async () => {
    const phone = await renderEditorMode();
    // The order in the shared project must not change.
    const reorderCategories = jest.spyOn(phone.services.editor, 'reorderCategories').mockResolvedValue();
    await pressControl('Categories');

    await pressControl('Move National Parks up');
    await pressControl('Save order');

    await waitFor(() =>
      expect(reorderCategories.mock.lastCall[0][0]).toBe(getPlace('fiordland-national-park').categoryId),
    );
  });
});

describe('roles', () => {
  test('adds an editor', async () => {
    const { displayName, email, uid } = await createNamedUser();
    await renderEditorMode();
    await pressControl('Editors');

    await pressControl('Add an editor');
    await fillField('Email address', email);
    await pressControl('Make editor');

    expect(await screen.findByLabelText(`Remove ${displayName}`)).toBeOnTheScreen();
    expect((await readDocument(`users/${uid}`)).role).toBe('editor');
  });

  test('removes an editor', async () => {
    const { displayName, email, uid } = await createNamedUser();
    await setUserRole(createTestContext(), { email, role: 'editor' }, EDITOR_UID);
    await renderEditorMode();
    await pressControl('Editors');

    await pressControl(`Remove ${displayName}`);
    await pressControl('Remove editor');

    await screen.findByText(`${displayName} is no longer an editor`);
    expect((await readDocument(`users/${uid}`)).role).toBe('traveller');
  });

  test('applies a grant without another sign-in', async () => {
    const user = await createNamedUser();
    await renderApp({ user });
    await openTab('Profile');
    await screen.findByText(user.displayName);
    expect(screen.queryByLabelText('Editor mode')).toBeNull();

    await setUserRole(createTestContext(), { email: user.email, role: 'editor' }, EDITOR_UID);
    await pressControl('Editor mode');
    expect(await screen.findByLabelText(/^Draft places: \d/)).toBeOnTheScreen();
  });

  test('applies a revocation without another sign-in', async () => {
    const user = await createTestUser({ role: 'editor' });
    await renderApp({ user });
    await openEditorMode();
    await screen.findByLabelText(/^Draft places: \d/);

    await setUserRole(createTestContext(), { email: user.email, role: 'traveller' }, EDITOR_UID);

    expect(await screen.findByText('For editors only')).toBeOnTheScreen();
  });
});
