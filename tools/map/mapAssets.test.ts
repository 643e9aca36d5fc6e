import {
  CATEGORY_COLORS,
  CATEGORY_ICON_NAMES,
  getDiscImageName,
  getGlyphImageName,
  projectCoordinates,
  REGION_PATHS,
} from '@fantail/domain';
import { readdirSync, statSync } from 'node:fs';
import sharp from 'sharp';
import outline from '../../content/outline.json';
import towns from '../../content/towns.json';

const PIN_DIRECTORY = 'src/assets/pins';

async function containsCoordinates(shapes, coordinates) {
  const { x, y } = projectCoordinates(coordinates);
  const paths = shapes.map(({ path }) => `<path d="${path}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1" viewBox="${x} ${y} 1 1">${paths}</svg>`;
  const [alpha] = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return alpha > 0;
}

test.each([
  ['Chatham Island', 'islands', { lat: -44.03, lng: -176.55 }, true],
  ['Rangitoto Island', 'islands', { lat: -36.787, lng: 174.86 }, true],
  ['Cook Strait', 'islands', { lat: -41.4, lng: 174.45 }, false],
  ['Lake Taupō', 'lakes', { lat: -38.79, lng: 175.9 }, true],
  ['Lake Pūkaki', 'lakes', { lat: -44.08, lng: 170.17 }, true],
  ['Twizel', 'lakes', { lat: -44.256, lng: 170.098 }, false],
])('%s is in the %s layer at %j: %s', async (_name, layerName, coordinates, isExpected) => {
  expect(await containsCoordinates(outline.highDetail[layerName], coordinates)).toBe(isExpected);
});

test.each([
  ['Northland', 'Kaikohe'],
  ['Auckland', 'Kumeū'],
  ['Waikato', 'Hamilton'],
  ['Bay of Plenty', 'Kawerau'],
  ['Gisborne', 'Ruatoria'],
  ["Hawke's Bay", 'Hastings'],
  ['Taranaki', 'Stratford'],
  ['Manawatū-Whanganui', 'Taihape'],
  ['Wellington', 'Masterton'],
  ['Tasman', 'Murchison'],
  ['Nelson', 'Nelson'],
  ['Marlborough', 'Blenheim'],
  ['West Coast', 'Reefton'],
  ['Canterbury', 'Twizel'],
  ['Otago', 'Alexandra'],
  ['Southland', 'Lumsden'],
])('the path of %s contains %s', async (region, townName) => {
  const shapes = REGION_PATHS.filter((shape) => shape.region === region);
  const town = towns.find(({ name }) => name === townName);

  expect(await containsCoordinates(shapes, town)).toBe(true);
});

test('every colour and icon that an editor can choose has a pin image', () => {
  const expectedFileNames = [
    ...CATEGORY_COLORS.map(({ value }) => getDiscImageName(value)),
    ...CATEGORY_ICON_NAMES.map(getGlyphImageName),
  ].map((name) => `${name}@3x.png`);

  expect(readdirSync(PIN_DIRECTORY)).toEqual(expect.arrayContaining(expectedFileNames));
});

test('the geometry and the pin images take at most 250 kB', () => {
  const paths = [
    'content/outline.json',
    'content/towns.json',
    'domain/src/map/overviewPaths.json',
    ...readdirSync(PIN_DIRECTORY).map((fileName) => `${PIN_DIRECTORY}/${fileName}`),
  ];

  expect(paths.reduce((byteCount, path) => byteCount + statSync(path).size, 0)).toBeLessThanOrEqual(250_000);
});
