const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {bundleProblems} = require('./BundleProblems');

const ROOT = path.resolve(__dirname, '../..');
const OUTPUT = path.join(ROOT, 'build/phone');
const PLATFORMS = ['android', 'ios'];
const HERMESC = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const inPackage = (...parts) => path.join(ROOT, 'node_modules', ...parts);
const bundleOf = (platform) => path.join(OUTPUT, platform, 'index.bundle');
const megabytes = (file) => `${(fs.statSync(file).size / 1024 ** 2).toFixed(1)} MB`;

/** The tools' output is shown only when one fails. */
const run = (program, args) =>
  execFileSync(program, args, {cwd: ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});
const reactNative = (script, ...args) => run(process.execPath, [inPackage('react-native', script), ...args]);

const hasNativeCode = (name) => fs.readdirSync(inPackage(name)).some((file) => file.endsWith('.podspec'));

function autolink(platform) {
  const {project, dependencies} = JSON.parse(reactNative('cli.js', 'config', `--platform=${platform}`));
  if (!project[platform]) {
    throw new Error(`Autolinking found no project in ${platform}/`);
  }
  return Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
}

function generateCode(platform) {
  const folder = path.join(OUTPUT, platform, 'codegen');
  reactNative('scripts/generate-codegen-artifacts.js', '-p', ROOT, '-t', platform, '-o', folder, '--forceOutputPath');
  return fs.readdirSync(folder, {recursive: true, withFileTypes: true}).filter((entry) => entry.isFile());
}

/** Gives the bundle's source files, from the project's root. */
function bundle(platform) {
  const file = bundleOf(platform);
  reactNative(
    'cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a real release, Hermes takes the place of the minifier.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${path.dirname(file)}`,
  );
  const {sources} = JSON.parse(fs.readFileSync(`${file}.map`, 'utf8'));
  return sources.map((source) => path.relative(ROOT, path.resolve(ROOT, source)).replaceAll(path.sep, '/'));
}

function check(platform) {
  const linked = autolink(platform);
  console.log(`${platform}: ${linked.length} libraries autolinked`);
  console.log(`${platform}: codegen wrote ${generateCode(platform).length} files`);
  const sources = bundle(platform);
  const assets = fs.readdirSync(path.dirname(bundleOf(platform)), {recursive: true});
  const problems = bundleProblems({sources, assets, linked, hasNativeCode});
  if (problems.length > 0) {
    throw new Error(problems.map((problem) => `${platform}: ${problem}`).join('\n'));
  }
  console.log(
    `${platform}: release bundle of ${sources.length} modules, ${megabytes(bundleOf(platform))}, none from dev/ or test/`,
  );
}

function compile(platform) {
  const bytecode = `${bundleOf(platform)}.hbc`;
  const hermesc = inPackage('hermes-compiler/hermesc', HERMESC[process.platform]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundleOf(platform)]);
  console.log(`${platform}: Hermes bytecode, ${megabytes(bytecode)}`);
}

try {
  fs.rmSync(OUTPUT, {recursive: true, force: true});
  PLATFORMS.forEach(check);
  compile('android');
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
