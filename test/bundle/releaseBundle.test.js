const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {before, test} = require('node:test');

const OUTPUT_DIRECTORY = 'build/bundle';
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'main.jsbundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

before(() => {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync('react-native', [
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
});

test('hermesc compiles the iOS release bundle', () => {
  const [program, ...programArguments] = [process.env.HERMESC_EMULATOR, HERMESC_PATH].filter(
    Boolean,
  );

  execFileSync(program, [
    ...programArguments,
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    BYTECODE_PATH,
    BUNDLE_PATH,
  ]);

  assert.ok(fs.statSync(BYTECODE_PATH).size > 0);
});

test('the release bundle holds the app and no development code', () => {
  const {sections} = JSON.parse(fs.readFileSync(SOURCE_MAP_PATH, 'utf8'));
  const sourcePaths = sections
    .flatMap(({map}) => map.sources)
    .map(source => path.relative('.', source));
  const developmentPattern = /^(bench|dev|server|test)\/|\.test\.js$|\/react-(native-web|dom)\//;

  assert.ok(sourcePaths.includes('src/App.js'));
  assert.deepEqual(
    sourcePaths.filter(sourcePath => developmentPattern.test(sourcePath)),
    [],
  );
});
