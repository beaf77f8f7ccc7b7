// Runs the steps of a release build that need no platform SDK: Metro, hermesc and codegen.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { findForbiddenSources } = require('./forbidden-sources');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const WORKSPACE_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const HERMESC_PATH_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/**
 * @param {string} packageName
 * @param {string} relativePath
 * @returns {string}
 */
function resolvePackageFile(packageName, relativePath) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
}

/**
 * @param {string} executablePath
 * @param {string[]} args
 */
function runCommand(executablePath, args) {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** @param {string[]} args */
function runReactNativeCli(args) {
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  runCommand(process.execPath, [cliPath, ...args]);
}

/** @param {string} sourceMapPath */
function assertNoForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, WORKSPACE_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

/** @param {'android' | 'ios'} platform */
function buildBundle(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(platformDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified code to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${platformDirectory}`,
  ]);
  assertNoForbiddenSources(sourceMapPath);

  const hermescPath = resolvePackageFile(
    'hermes-compiler',
    HERMESC_PATH_BY_HOST[process.platform],
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${path.join(platformDirectory, 'index.hbc')}`,
    bundlePath,
  ]);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildBundle('android');
buildBundle('ios');
runReactNativeCli([
  'codegen',
  '--platform=all',
  `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
]);
