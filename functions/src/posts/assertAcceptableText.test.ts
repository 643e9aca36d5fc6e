import { BUNDLED_CONTENT } from '../../../content';
import { assertAcceptableText } from './assertAcceptableText';

test.each([
  'The Hooker Valley Track is an easy walk',
  'We saw spotted shags, a tomtit and a sperm whale',
  'Stop at Washdyke, Dickey Flat, Cummins Creek and Fanal Island',
  'Ko Whakapapa te wāhi, he rapeti kei Ruakikeno',
  'The flight cost $455 and landed at -43.77175, 170.45570',
  'Cockles with cumin and shiitake at the café-cum-bar',
  'Thanks to Anushka, Annalise, Supaporn and Ms Fukuda',
])('accepts "%s"', (text) => {
  expect(() => assertAcceptableText(text)).not.toThrow();
});

test.each([
  'Fuck this place',
  'FUUUCK the sandflies',
  'A sh1t campsite',
  'The owner is a dickhead',
  'I will rape you',
])('refuses "%s"', (text) => {
  expect(() => assertAcceptableText(text)).toThrow('Keep it friendly');
});

test('accepts every name, description, tip and activity in the guide', () => {
  const texts = BUNDLED_CONTENT.places.flatMap((place) => [
    place.name,
    ...place.alternateNames,
    place.description,
    ...place.tips.map(({ text }) => text),
    ...place.activities.flatMap(({ title, description }) => [title, description]),
  ]);

  expect(() => texts.forEach(assertAcceptableText)).not.toThrow();
});
