// Checks the output of `expo export --source-maps`: each bundle's size, fonts and absence of development code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_PASSWORD } from '../dev/seed/testLogins.js';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|benchmarks|src\/testing)\//;
// Those of src/theme/fonts.js. An import from a font package's root would add every font of the package.
const EXPECTED_FONT_NAMES = [
  'MaterialCommunityIcons',
  'NotoSansHK_400Regular',
  'NotoSansHK_600SemiBold',
  'Poppins_400Regular',
  'Poppins_500Medium',
  'Poppins_600SemiBold',
];

const outputDirectory = process.argv[2];
const readOutputFile = (filePath) => readFileSync(path.join(outputDirectory, filePath));
const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

for (const platformName of ['ios', 'android']) {
  const bundlePath = fileMetadata[platformName].bundle;
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));

  assert.ok(
    sources.includes('/App.js'),
    `sources of ${bundlePath}.map must be relative to the repository root`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${bundlePath} contains ${developmentSources.join(', ')}`);
  const fontNames = sources
    .filter((source) => /\.[ot]tf$/.test(source))
    .map((source) => path.parse(source).name);
  assert.deepEqual(
    fontNames.sort(),
    EXPECTED_FONT_NAMES,
    `${bundlePath} has the fonts ${fontNames.join(', ')}`,
  );
  assert.ok(!bundle.includes(TEST_PASSWORD), `${bundlePath} contains TEST_PASSWORD`);
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `${bundlePath} has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platformName}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
