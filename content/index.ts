import type { CatalogContent, Place } from '@fantail/domain';
import categories from './categories.json';
import auckland from './places/auckland.json';
import bayOfPlenty from './places/bay-of-plenty.json';
import canterbury from './places/canterbury.json';
import gisborne from './places/gisborne.json';
import hawkesBay from './places/hawkes-bay.json';
import manawatuWhanganui from './places/manawatu-whanganui.json';
import marlborough from './places/marlborough.json';
import nelson from './places/nelson.json';
import northland from './places/northland.json';
import otago from './places/otago.json';
import southland from './places/southland.json';
import taranaki from './places/taranaki.json';
import tasman from './places/tasman.json';
import waikato from './places/waikato.json';
import wellington from './places/wellington.json';
import westCoast from './places/west-coast.json';

// TypeScript widens the enum values of a JSON module to string. content.test.ts validates this cast.
const placesByRegion = [
  northland,
  auckland,
  waikato,
  bayOfPlenty,
  gisborne,
  hawkesBay,
  taranaki,
  manawatuWhanganui,
  wellington,
  tasman,
  nelson,
  marlborough,
  westCoast,
  canterbury,
  otago,
  southland,
] as Place[][];

export const BUNDLED_CONTENT: CatalogContent = { categories, places: placesByRegion.flat() };
