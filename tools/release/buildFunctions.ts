import { buildSync } from 'esbuild';
import { copyPageAssets, getFunctionsBuildOptions } from '../functionsBuild';

const OUTPUT_DIRECTORY = 'functions/lib';

/** Builds the deployable functions and returns the paths of the bundled source files. */
export function buildFunctions(): string[] {
  copyPageAssets(OUTPUT_DIRECTORY);
  const { metafile } = buildSync({
    ...getFunctionsBuildOptions('functions/src/index.ts', OUTPUT_DIRECTORY),
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

if (require.main === module) buildFunctions();
