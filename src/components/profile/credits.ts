export interface Credit {
  source: string;
  usage: string;
  license?: { title: string; url: string };
}

const CC_BY = { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

export const CREDITS: Credit[] = [
  {
    source: 'Toitū Te Whenua LINZ',
    usage: 'Place names and coordinates, from the New Zealand Gazetteer.',
    license: CC_BY,
  },
  { source: 'Department of Conservation', usage: 'Walk names, times and grades.', license: CC_BY },
  {
    source: 'Who’s On First',
    usage: 'Regions and some alternate names.',
    license: { title: 'Licence', url: 'https://whosonfirst.org/docs/licenses/' },
  },
  {
    source: 'Wikidata',
    usage: 'Place identifiers.',
    license: { title: 'CC0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  },
  { source: 'Wikimedia Commons', usage: 'Guide photos. Each one shows its photographer and licence.' },
  { source: 'Open-Meteo', usage: 'Weather and forecasts.', license: CC_BY },
  {
    source: '© OpenStreetMap contributors',
    usage: 'The outline map’s coast and lakes, simplified from geo-maps.',
    license: { title: 'ODbL', url: 'https://www.openstreetmap.org/copyright' },
  },
  { source: 'MapSVG and SVG Maps', usage: 'Region outlines, simplified and reprojected.', license: CC_BY },
  {
    source: 'Plus Jakarta Sans',
    usage: 'Typeface, © 2020 The Plus Jakarta Sans Project Authors.',
    license: { title: 'OFL 1.1', url: 'https://scripts.sil.org/OFL' },
  },
  { source: 'Ionicons and Feather', usage: 'Icons, under the MIT licence.' },
];
