/** Exports the iOS and Android bundles, and fails if one is too large or includes dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = 'dist';

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${projectSources.length} project modules`,
  );
  if (devSources.length > 0)
    throw new Error(`${platform} bundle includes ${devSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle has ${size} bytes, expected at most ${MAX_BUNDLE_BYTES}`);
  }
}
