import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'src/assets/fonts';
const SOURCE_DIRECTORIES = ['src', 'domain/src'];
const ICON_PACKAGE_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FAMILIES = ['Feather', 'Ionicons'];
const TEXT_WEIGHT_NAMES = ['500Medium', '700Bold', '800ExtraBold'];

/** Latin letters, combining marks, punctuation and symbols. The system font draws every other character. */
const TEXT_CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x2b0, 0x36f],
  [0x2000, 0x22ff],
] as const;

async function writeSubset(fontModulePath: string, codePoints: number[]): Promise<void> {
  const font = readFileSync(require.resolve(fontModulePath));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(fontModulePath)), subset);
}

/** Returns every string literal in the source that has the form of an icon name. */
function findIconNameCandidates(): Set<string> {
  const sourceTexts = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => /\.tsx?$/.test(filePath))
      .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
  );
  return new Set(sourceTexts.join('\n').match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
}

async function writeIconFont(family: string, candidateNames: Set<string>): Promise<void> {
  const glyphMapPath = require.resolve(`${ICON_PACKAGE_PATH}/glyphmaps/${family}.json`);
  const codePointsByName: Record<string, number> = JSON.parse(readFileSync(glyphMapPath, 'utf8'));
  const usedGlyphs = Object.fromEntries(
    Object.entries(codePointsByName).filter(([name]) => candidateNames.has(name)),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${family}.json`), JSON.stringify(usedGlyphs));
  await writeSubset(`${ICON_PACKAGE_PATH}/Fonts/${family}.ttf`, Object.values(usedGlyphs));
}

function writeTextFont(weightName: string): Promise<void> {
  const codePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  return writeSubset(
    `@expo-google-fonts/plus-jakarta-sans/${weightName}/PlusJakartaSans_${weightName}.ttf`,
    codePoints,
  );
}

/** Writes the app's fonts with only the glyphs that it uses. */
async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const candidateNames = findIconNameCandidates();
  for (const family of ICON_FAMILIES) await writeIconFont(family, candidateNames);
  for (const weightName of TEXT_WEIGHT_NAMES) await writeTextFont(weightName);
}

void main();
