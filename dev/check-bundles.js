// Checks the phone bundles that `npm run bundle` has exported to dist/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'dist');
const EXPECTED_FONTS = [
  'MaterialCommunityIcons',
  'Poppins_400Regular',
  'Poppins_500Medium',
  'Poppins_600SemiBold',
];

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkSources(platform) {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const sources = readOutputJson(`${bundle}.map`).sources.map((source) =>
    source.replaceAll(path.sep, '/'),
  );
  // With another path format, the filter below would match nothing and always pass.
  assert.ok(sources.includes('/index.js'), `The ${platform} source map does not list /index.js.`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`,
  );
  console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
}

function checkFonts() {
  const fonts = Object.values(readOutputJson('assetmap.json'))
    .filter((asset) => ['ttf', 'otf'].includes(asset.type))
    .map((asset) => asset.name)
    .sort();
  assert.deepEqual(fonts, EXPECTED_FONTS);
  console.log(`fonts: ${fonts.join(', ')}`);
}

checkSources('ios');
checkSources('android');
checkFonts();
