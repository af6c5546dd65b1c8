// Exports the production bundles, and checks their modules and the size of their assets.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_ASSET_BYTE_COUNT = 2_000_000;

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform, { bundle, assets }) {
  // Source paths are relative to the project root, with a leading slash.
  const { sources } = readOutputJson(`${bundle}.map`);
  assert(sources.includes('/src/App.js'), `The ${platform} source map lacks /src/App.js.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}.`);

  const assetByteCount = [...new Set(assets.map((asset) => asset.path))]
    .map((assetPath) => fs.statSync(path.join(OUTPUT_DIRECTORY, assetPath)).size)
    .reduce((total, byteCount) => total + byteCount, 0);
  assert(
    assetByteCount < MAX_ASSET_BYTE_COUNT,
    `The ${platform} assets have ${assetByteCount} bytes; the limit is ${MAX_ASSET_BYTE_COUNT}.`,
  );

  console.log(
    `${platform}: ${sources.length} modules, ${assetByteCount} bytes of fonts and images`,
  );
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
// The Hermes compiler has no binary for Linux on Arm, so the bundles stay JavaScript.
execSync(
  `npx expo export ${platformOptions} --no-bytecode --output-dir ${OUTPUT_DIRECTORY} --source-maps`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  checkBundle(platform, fileMetadata[platform]);
}
