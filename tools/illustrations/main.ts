import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
  getImagePath,
  getTotalImageBytes,
  MAX_TOTAL_IMAGE_BYTES,
  writeFileIfChanged,
  writeImageIndex,
} from './assetFiles';
import { loadScenes, type Scene } from './loadScenes';
import { renderScene } from './renderScene';
import { writeSceneSheets } from './writeSceneSheets';

function selectScenes(scenes: Scene[], sceneIds: string[]): Scene[] {
  if (sceneIds.length === 0) return scenes;
  return sceneIds.map((sceneId) => {
    const scene = scenes.find(({ id }) => id === sceneId);
    if (!scene) throw new Error(`content/scenes has no scene with id ${sceneId}`);
    return scene;
  });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'contact-sheets': { type: 'string' } },
  });
  const scenes = loadScenes();
  const selectedScenes = selectScenes(scenes, positionals);

  await Promise.all(
    selectedScenes.map(async (scene) => writeFileIfChanged(getImagePath(scene.id), await renderScene(scene))),
  );

  // Metro fails on a require() of a missing file, so the index lists only images that exist.
  const renderedIds = scenes.map(({ id }) => id).filter((id) => existsSync(getImagePath(id)));
  writeImageIndex(renderedIds);

  const sheetDirectory = values['contact-sheets'];
  const selectedIds = selectedScenes.map(({ id }) => id);
  if (sheetDirectory) await writeSceneSheets(selectedIds, sheetDirectory);

  console.log(
    `${renderedIds.length} images use ${getTotalImageBytes(renderedIds)} of ${MAX_TOTAL_IMAGE_BYTES} bytes`,
  );
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
