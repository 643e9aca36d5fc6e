import { buildFunctions } from './buildFunctions';
import { exportApp } from './exportApp';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|tools)\/|^(src|domain|functions)\/.*\.test\.tsx?$/;

/** Requiring `entryPath` proves that the paths have the form that `DEVELOPMENT_PATH_PATTERN` expects. */
function assertProductionSources(bundleName: string, entryPath: string, sourcePaths: string[]): void {
  if (!sourcePaths.includes(entryPath))
    throw new Error(`The ${bundleName} bundle does not contain ${entryPath}`);
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0)
    throw new Error(`The ${bundleName} bundle contains ${developmentPaths.join(', ')}`);
  console.log(`${bundleName}: ${sourcePaths.length} source files, none from dev/, test/ or tools/`);
}

assertProductionSources('functions', 'functions/src/index.ts', buildFunctions());
for (const { platform, sourcePaths } of exportApp(['android', 'ios'])) {
  assertProductionSources(platform, 'index.ts', sourcePaths);
}
