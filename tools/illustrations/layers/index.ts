import type { LayerRenderer } from '../layerContext';
import { drawHouse, drawSkyline, drawStreet } from './buildings';
import { drawCave, drawGlowworms, drawStalactites } from './caves';
import { drawCirrus, drawClouds, drawCumulus, drawMist } from './clouds';
import { drawDune } from './dunes';
import { drawFern, drawNikau, drawTreeFern } from './ferns';
import { drawBush } from './foliage';
import { drawBeach, drawGround, drawPatch } from './ground';
import { createInstanceRenderer } from './placement';
import { drawFlax, drawLupin, drawToetoe, drawTussock } from './plants';
import { drawGlacier, drawRiver, drawRoad, drawTrack } from './ribbons';
import { drawCliff, drawRock } from './rock';
import { drawAurora, drawBirds, drawGalaxy, drawRainbow, drawRays } from './sky';
import { loadSpriteRenderer } from './sprites';
import { drawLayeredStacks, drawStone } from './stones';
import { drawCable, drawJetty, drawSwingBridge, drawWharf } from './structures';
import { drawForest, drawHill, drawMountain, drawVolcano } from './terrain';
import {
  drawCabbageTree,
  drawConifer,
  drawNorfolkPine,
  drawPohutukawa,
  drawPoplar,
  drawRimu,
  drawTree,
  drawWillow,
} from './trees';
import { drawVineyard } from './vineyard';
import { drawCrater, drawGeyser, drawSteam } from './volcanic';
import { drawPool, drawSpring, drawSurf, drawWater } from './water';
import { drawWaterfall } from './waterfall';

const LAYER_RENDERERS: Record<string, LayerRenderer> = {
  aurora: drawAurora,
  birds: drawBirds,
  cirrus: drawCirrus,
  cloud: drawClouds,
  cumulus: drawCumulus,
  galaxy: drawGalaxy,
  mist: drawMist,
  rainbow: drawRainbow,
  rays: drawRays,
  steam: drawSteam,

  beach: drawBeach,
  cave: drawCave,
  cliff: drawCliff,
  crater: drawCrater,
  dune: createInstanceRenderer(drawDune),
  forest: drawForest,
  glacier: drawGlacier,
  glowworms: drawGlowworms,
  ground: drawGround,
  hill: drawHill,
  'layered-stack': drawLayeredStacks,
  mountain: drawMountain,
  patch: drawPatch,
  rock: drawRock,
  stalactite: drawStalactites,
  stone: createInstanceRenderer(drawStone),
  volcano: drawVolcano,

  geyser: drawGeyser,
  pool: drawPool,
  river: drawRiver,
  spring: drawSpring,
  surf: drawSurf,
  water: drawWater,
  waterfall: drawWaterfall,

  bush: drawBush,
  'cabbage-tree': createInstanceRenderer(drawCabbageTree),
  conifer: createInstanceRenderer(drawConifer),
  fern: createInstanceRenderer(drawFern),
  flax: createInstanceRenderer(drawFlax),
  lupin: createInstanceRenderer(drawLupin),
  nikau: createInstanceRenderer(drawNikau),
  'norfolk-pine': createInstanceRenderer(drawNorfolkPine),
  pohutukawa: createInstanceRenderer(drawPohutukawa),
  poplar: createInstanceRenderer(drawPoplar),
  rimu: createInstanceRenderer(drawRimu),
  toetoe: createInstanceRenderer(drawToetoe),
  tree: createInstanceRenderer(drawTree),
  'tree-fern': createInstanceRenderer(drawTreeFern),
  tussock: createInstanceRenderer(drawTussock),
  vineyard: drawVineyard,
  willow: createInstanceRenderer(drawWillow),

  cable: drawCable,
  house: createInstanceRenderer(drawHouse),
  jetty: drawJetty,
  road: drawRoad,
  skyline: drawSkyline,
  street: drawStreet,
  'swing-bridge': drawSwingBridge,
  track: drawTrack,
  wharf: drawWharf,
};

/** Returns the procedural renderer named `type`, or else the sprite of that name. */
export function getLayerRenderer(type: string): LayerRenderer | undefined {
  return LAYER_RENDERERS[type] ?? loadSpriteRenderer(type);
}
