import { existsSync, readFileSync } from 'node:fs';

import { BUNDLED_CONTENT } from '../../content';
import { getImagePath, getTotalImageBytes } from './assetFiles';
import { getLayerRenderer } from './layers';
import { loadScenes, parseScene } from './loadScenes';
import { renderScene } from './renderScene';

const { places, categories } = BUNDLED_CONTENT;
const requiredIds = [
  ...places.map(({ illustrationId }) => illustrationId),
  ...categories.map(({ slug }) => `category-${slug}`),
];
const scenes = loadScenes();
const sceneIds = scenes.map(({ id }) => id);

test('every place and category has a scene', () => {
  expect(requiredIds.filter((id) => !sceneIds.includes(id))).toEqual([]);
});

test('every scene has an image file', () => {
  expect(sceneIds.filter((id) => !existsSync(getImagePath(id)))).toEqual([]);
});

test('the generated index lists every scene once', () => {
  const indexSource = readFileSync('src/assets/illustrations/index.ts', 'utf8');

  const indexedIds = [...indexSource.matchAll(/require\('\.\/(.+)\.webp'\)/g)].map((match) => match[1]);

  expect(indexedIds).toEqual([...new Set(sceneIds)].sort());
});

test('every layer type has a renderer', () => {
  const layerTypes = new Set(scenes.flatMap(({ layers }) => layers.map(({ type }) => type)));

  expect([...layerTypes].filter((type) => !getLayerRenderer(type))).toEqual([]);
});

test('the images total at most 2.2 MB', () => {
  expect(getTotalImageBytes(sceneIds)).toBeLessThanOrEqual(2_200_000);
});

test('rendering a scene twice produces identical bytes', async () => {
  const scene = scenes.find(({ id }) => id === 'milford-sound');

  const [firstImage, secondImage] = await Promise.all([renderScene(scene), renderScene(scene)]);

  expect(firstImage.equals(secondImage)).toBe(true);
}, 60_000);

test.each([
  [{ palette: 'neon' }, 'unknown palette: neon'],
  [{ moon: '10,10,4' }, 'unknown field: moon'],
  [{ layers: ['hill:plastic 0,50 120,50'] }, 'unknown material: plastic'],
  [{ layers: ['hill fog=1 0,50 120,50'] }, 'unknown option: fog'],
  [{ layers: ['hill haze=2 0,50 120,50'] }, 'haze must be less than or equal to 1'],
  [{ layers: ['hill 0,50 120,y'] }, 'point must be x,y or x,y,size, received 120,y'],
])('rejects a scene with %j', (overrides, expectedMessage) => {
  const sceneData = { palette: 'noon', horizon: 50, layers: ['water'], ...overrides };

  expect(() => parseScene('example', sceneData)).toThrow(expectedMessage);
});
