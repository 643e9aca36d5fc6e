import type { BuildOptions } from 'esbuild';
import { cpSync } from 'node:fs';
import path from 'node:path';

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
  for (const directoryName of ['brand', 'fonts', 'illustrations']) {
    cpSync(path.join('src/assets', directoryName), path.join(assetsDirectory, directoryName), {
      recursive: true,
      filter: (sourcePath) => !/\.(json|ts)$/.test(sourcePath),
    });
  }
}
