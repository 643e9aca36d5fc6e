import type { BuildOptions } from 'esbuild';
import { cpSync } from 'node:fs';
import path from 'node:path';

const FONT_WEIGHT_NAMES = ['500Medium', '700Bold', '800ExtraBold'];

/** The domain package and other libraries are inlined. Only the Firebase packages are installed on deployment. */
export function getFunctionsBuildOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['express', 'firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}

/** Copies the pictures and fonts that the public pages serve to `outputDirectory`/assets. */
export function copyPageAssets(outputDirectory: string): void {
  const assetsDirectory = path.join(outputDirectory, 'assets');
  for (const directoryName of ['brand', 'illustrations']) {
    cpSync(path.join('src/assets', directoryName), path.join(assetsDirectory, directoryName), {
      recursive: true,
      filter: (sourcePath) => !sourcePath.endsWith('.ts'),
    });
  }
  for (const weightName of FONT_WEIGHT_NAMES) {
    const fileName = `PlusJakartaSans_${weightName}.ttf`;
    const sourcePath = require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weightName}/${fileName}`);
    cpSync(sourcePath, path.join(assetsDirectory, 'fonts', fileName));
  }
}
