// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = 'build/phone';

const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BY_HOST = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const NOT_FOR_THE_PHONE = [
  'dev/',
  'test/',
  'node_modules/sql.js/',
  'node_modules/react-native-web/',
].map(path.normalize);

/** Returns what a program prints, and shows it only if the program fails. */
const run = (program, args) => {
  try {
    return execFileSync(program, args, {encoding: 'utf8', stdio: 'pipe'});
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
};

const checkAutolinking = () => {
  const {project, dependencies} = JSON.parse(run('node', [CLI, 'config']));
  const libraries = Object.values(dependencies);
  for (const {name, platforms} of [
    {name: 'The app', platforms: project},
    ...libraries,
  ]) {
    const missing = PLATFORMS.find(platform => !platforms[platform]);
    if (missing) {
      throw new Error(`${name} has no ${missing} project to link`);
    }
  }
  console.log(`${libraries.length} native libraries link on both platforms`);
};

const generateNativeCode = (platform, folder) =>
  run('node', [CODEGEN, '-p', '.', '-t', platform, '-o', folder]);

const makeBundle = (platform, folder) => {
  const bundle = path.join(folder, 'index.bundle');
  run('node', [
    CLI,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build, where Hermes does the minifying.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  return bundle;
};

const checkSources = bundle => {
  const strays = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(file => NOT_FOR_THE_PHONE.some(folder => file.startsWith(folder)));
  if (strays.length > 0) {
    throw new Error(`${bundle} must not contain:\n${strays.join('\n')}`);
  }
};

const compile = bundle => {
  const bytecode = `${bundle}.hbc`;
  const hermesc = HERMESC_BY_HOST[process.platform];
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  return bytecode;
};

rmSync(OUTPUT, {recursive: true, force: true});
checkAutolinking();

for (const platform of PLATFORMS) {
  const folder = path.join(OUTPUT, platform);
  mkdirSync(folder, {recursive: true});
  generateNativeCode(platform, folder);
  const bundle = makeBundle(platform, folder);
  checkSources(bundle);
  const megabytes = statSync(compile(bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
