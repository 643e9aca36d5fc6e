import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { devNull } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

const OUTPUT_DIRECTORY = 'dist';

type Platform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export interface ExportedApp {
  platform: Platform;
  bytecodeByteCount: number;
  assetByteCount: number;
  /** The bundled source files, relative to the repository root. */
  sourcePaths: string[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

/** Exports the production entry point to Hermes bytecode, with the values of .env.example. */
export function exportApp(platforms: Platform[]): ExportedApp[] {
  const platformFlags = platforms.map((platform) => `--platform=${platform}`);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformFlags,
      `--output-dir=${OUTPUT_DIRECTORY}`,
      '--source-maps',
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...parseEnv(readFileSync('.env.example', 'utf8')),
        APP_VARIANT: 'production',
        // Only a native build reads the service files.
        GOOGLE_SERVICES_JSON: devNull,
        GOOGLE_SERVICES_PLIST: devNull,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );

  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  return platforms.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const assetPaths = new Set(assets.map((asset) => asset.path));
    return {
      platform,
      bytecodeByteCount: getByteCount(bundle),
      assetByteCount: [...assetPaths].reduce((sum, assetPath) => sum + getByteCount(assetPath), 0),
      sourcePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
        source.replace(/^\//, ''),
      ),
    };
  });
}
