import { projectCoordinates, type MapPoint } from '@fantail/domain';
import { readFile } from 'node:fs/promises';

export interface NamedPoint extends MapPoint {
  name: string;
}

const COLUMN_NAMES = ['name', 'feature_type', 'lat', 'lng'];

/** Reads the islands from a tab-separated export of the New Zealand Gazetteer that has `COLUMN_NAMES`. */
export async function readGazetteerIslands(gazetteerPath: string): Promise<NamedPoint[]> {
  const lines = (await readFile(gazetteerPath, 'utf8')).split(/\r?\n/);
  const [header = [], ...rows] = lines.map((line) => line.split('\t'));
  const columnIndexes = COLUMN_NAMES.map((columnName) => header.indexOf(columnName));
  if (columnIndexes.includes(-1))
    throw new Error(`${gazetteerPath} must have the columns ${COLUMN_NAMES.join(', ')}`);
  return rows.flatMap((row) => {
    const [name = '', featureType, lat, lng] = columnIndexes.map((index) => row[index]);
    if (featureType !== 'Island') return [];
    return { name, ...projectCoordinates({ lat: Number(lat), lng: Number(lng) }) };
  });
}
