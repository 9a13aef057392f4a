import { readdirSync, readFileSync } from 'node:fs';

import { runScript } from './runScript.js';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

function readBundleSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources);
}

await runScript(() => {
  for (const platform of ['android', 'ios']) {
    const sources = readBundleSources(platform);
    if (!sources.includes('/App.jsx')) throw new Error(`The ${platform} source map lacks /App.jsx`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
  }
});
