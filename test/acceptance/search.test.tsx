import { screen, waitFor } from '@testing-library/react-native';
import { BUNDLED_CONTENT } from '../../content';
import { renderApp } from '../support/renderApp';
import { enterSearchQuery, openPlace, pressControl } from '../support/userActions';

function getResultLabels() {
  return screen.getAllByRole('link').map((card) => card.props.accessibilityLabel);
}

test('lists only places whose name or description contains the query', async () => {
  const expectedLabels = BUNDLED_CONTENT.places
    .filter((place) => /lake/i.test(`${place.name} ${place.description}`))
    .map((place) => `${place.name}, ${place.region}`);
  await renderApp();

  await enterSearchQuery('lake');

  expect(await screen.findByText(`${expectedLabels.length} places`)).toBeOnTheScreen();
  expect(expectedLabels).toEqual(expect.arrayContaining(getResultLabels()));
});

test('browses and searches on a first launch without a connection', async () => {
  await renderApp({ networkMode: 'offline' });

  await openPlace('fiordland-national-park');

  expect(await screen.findByRole('button', { name: 'Add to List' })).toBeOnTheScreen();
});

test('shows the alternate name that matched on the card', async () => {
  await renderApp();

  await enterSearchQuery('kororareka');

  expect(await screen.findByText('Also Kororāreka')).toBeOnTheScreen();
});

test('asks for a second letter before it filters', async () => {
  await renderApp();

  await enterSearchQuery('q');

  expect(await screen.findByText('Type at least 2 letters')).toBeOnTheScreen();
});

test('opens the category list from a chip on Home', async () => {
  await renderApp({ networkMode: 'offline' });

  await pressControl('National Parks');

  expect(await screen.findByText('13 places')).toBeOnTheScreen();
});

test('narrows a category by region', async () => {
  await renderApp({ networkMode: 'offline' });
  await pressControl('National Parks');

  await pressControl('Region: All regions');
  await pressControl('Southland', 'radio');

  await waitFor(() =>
    expect(getResultLabels()).toEqual([
      'Fiordland National Park, Southland',
      'Rakiura National Park, Southland',
    ]),
  );
});

test('lists every place again after clearing filters that match nothing', async () => {
  await renderApp({ networkMode: 'offline' });
  await enterSearchQuery('zzzzzz');
  await screen.findByText('No places match');

  await pressControl('Clear filters');

  expect(await screen.findByText('156 places')).toBeOnTheScreen();
});

test('offers a correction for a misspelling without listing it as a result', async () => {
  await renderApp();

  await enterSearchQuery('quenstown');

  expect(await screen.findByRole('button', { name: 'Queenstown' })).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('searches for a correction that the user accepts', async () => {
  await renderApp();
  await enterSearchQuery('quenstown');

  await pressControl('Queenstown');

  expect(await screen.findByRole('link', { name: 'Queenstown, Otago' })).toBeOnTheScreen();
});

test('finds an activity in the Things to do segment', async () => {
  await renderApp();
  await enterSearchQuery('hooker valley track');

  await pressControl('Things to do', 'tab');

  expect(await screen.findByRole('link', { name: 'Hooker Valley Track' })).toBeOnTheScreen();
});

test('a filter sheet closes when an option is selected before its opening animation', async () => {
  await renderApp({ networkMode: 'offline' });
  await pressControl('Search places and things to do');
  await pressControl('Category: All categories');

  await pressControl('National Parks', 'radio');

  expect(screen.queryByRole('radio', { name: 'National Parks' })).not.toBeOnTheScreen();
});
