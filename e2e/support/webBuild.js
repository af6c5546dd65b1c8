// Exports the dev entry as a production-mode web build, unless its sources are unchanged.
const { execSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { BUILD_DIRECTORY } = require('./environment');

const WEB_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');
const DIGEST_PATH = path.join(WEB_BUILD_DIRECTORY, 'sources.sha256');
const SOURCE_PATHSPECS = 'src dev assets modules "*.config.js" "package*.json" ":!*.test.js"';
// Metro caches inlined variables without regard to their values, so the build holds a constant
// that `serveApp.js` replaces with the port.
const API_PORT_PLACEHOLDER = 'API_PORT_PLACEHOLDER';

function hashSources() {
  const listing = execSync(
    `git ls-files -z --cached --others --exclude-standard -- ${SOURCE_PATHSPECS}`,
    { encoding: 'utf8' },
  );
  const hash = createHash('sha256');
  for (const sourcePath of listing.split('\0').filter(fs.existsSync).sort()) {
    hash.update(sourcePath).update(fs.readFileSync(sourcePath));
  }
  return hash.digest('hex');
}

function updateWebBuild() {
  const digest = hashSources();
  if (fs.existsSync(DIGEST_PATH) && fs.readFileSync(DIGEST_PATH, 'utf8') === digest) {
    return;
  }

  console.error('Exporting the web build…');
  execSync(`npx expo export --platform web --output-dir "${WEB_BUILD_DIRECTORY}" dev`, {
    env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT_PLACEHOLDER },
    stdio: 'inherit',
  });
  fs.writeFileSync(DIGEST_PATH, digest);
}

module.exports = { API_PORT_PLACEHOLDER, WEB_BUILD_DIRECTORY, updateWebBuild };
