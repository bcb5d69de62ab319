// Builds the release JavaScript and checks the native wiring, without an Android or iOS SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundle');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_MB = 5;
const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolveInPackages = (...segments) =>
  path.join(ROOT_DIRECTORY, 'node_modules', ...segments);

/** Returns stdout. On failure, the thrown error's message includes stderr. */
const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runReactNativeScript = (script, args) =>
  runCommand(process.execPath, [
    resolveInPackages('react-native', script),
    ...args,
  ]);

const hasPodspec = packageName =>
  fs
    .readdirSync(resolveInPackages(packageName))
    .some(fileName => fileName.endsWith('.podspec'));

const checkAutolinking = () => {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const nativePackages = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasPodspec(packageName),
  );
  for (const packageName of nativePackages) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`Autolinking: ${nativePackages.length} native packages`);
};

const checkCodegen = () => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('Codegen: generated for android and ios');
};

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode builds, which leave optimisation to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
  ]);
  return bundlePath;
};

const compileBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    resolveInPackages(
      'hermes-compiler/hermesc',
      HERMESC_BY_OS[process.platform],
    ),
    // -output-source-map moves debug information out of the bytecode.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return bytecodePath;
};

const checkBytecodeSize = platform => {
  const bytecodePath = compileBytecode(buildBundle(platform));
  const sizeMb = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(`${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  }
};

try {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkBytecodeSize);
} catch (error) {
  console.error([error.stdout, error.message].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
