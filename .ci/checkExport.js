// Fails if a production bundle in dist/ contains a module from dev/.

const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
  const appSources = sources.filter((source) => !source.includes('node_modules/'));

  assert.ok(
    appSources.some((source) => source.endsWith('app/App.tsx')),
    `Source map of platform ${platform} does not list app/App.tsx`,
  );
  assert.deepEqual(
    appSources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
  );
  console.log(`${platform}: ${appSources.length} app modules, none from dev/`);
}
