/** Surface colours under neutral light. A scene's palette tints them. */
export const MATERIAL_COLORS = {
  rock: '#7c80a8',
  basalt: '#565268',
  scoria: '#a8604f',
  ash: '#9a8580',
  clay: '#d8a676',
  sandstone: '#f3d9a8',
  limestone: '#f0e2c6',
  gravel: '#b9b6b8',
  sand: '#f7dda6',
  'gold-sand': '#f8c673',
  'white-sand': '#fdf0d5',
  'black-sand': '#4d4a60',
  snow: '#ffffff',
  ice: '#cdeefb',
  bush: '#2f8058',
  beech: '#27655a',
  fern: '#58a850',
  grass: '#86bf58',
  olive: '#a3b85c',
  tussock: '#e2b663',
  gold: '#f7bd32',
  orange: '#ee7f2d',
  crimson: '#e02f4c',
  blossom: '#f9b4cf',
  violet: '#8c68d4',
  timber: '#b98d68',
  ocean: '#1683bd',
  lagoon: '#17bcc0',
  glacial: '#43cbdc',
  emerald: '#1fbf9a',
  jade: '#2c8577',
  silt: '#9ccfcf',
};

const COLORS_BY_MATERIAL = new Map(Object.entries(MATERIAL_COLORS));

export function getMaterialColor(material: string): string {
  const color = COLORS_BY_MATERIAL.get(material);
  if (!color) throw new Error(`unknown material: ${material}`);
  return color;
}
