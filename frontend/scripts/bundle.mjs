/** Builds the release bundle of each platform into dist/, compiles it with hermesc and checks it. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { listBundleErrors } from './releaseChecks.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const frontendDirectory = path.resolve(import.meta.dirname, '..');

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { cwd: frontendDirectory, stdio: 'inherit' });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Metro's cache key does not include babel.config.js.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    // Metro receives this script's arguments, such as --max-workers.
    ...process.argv.slice(2),
  ]);
}

function compileBundle(bundlePath, bytecodePath) {
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  // These are the flags of React Native's own Gradle build.
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  runCommand(hermesc, [...flags, '-out', bytecodePath, bundlePath]);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(frontendDirectory, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);

  const sourceByteCount = statSync(bundlePath).size;
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(sourceByteCount)} of JavaScript, ${formatMegabytes(bytecodeByteCount)} of Hermes bytecode`,
  );

  const sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  for (const error of listBundleErrors({ sourcePaths, sourceByteCount })) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
