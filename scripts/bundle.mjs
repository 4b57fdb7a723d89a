// Builds each platform's release bundle and Hermes bytecode under build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|scripts)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;
const MAX_BYTECODE_BYTES = 4_500_000;

// React Native ships no Hermes compiler for Linux on Arm.
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const host = `${process.platform}-${process.arch}`;
const hermescName = HERMESC_BY_HOST[host];

function buildBundle(platform, bundlePath) {
  const args = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds leave minification to Hermes.
    '--minify=false',
    // As the native builds do: Metro's cache ignores babel.config.js.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${hermescName}`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function findForbiddenSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  console.log(`${bundlePath}: ${formatFileSize(bundlePath)}`);
  for (const source of findForbiddenSources(bundlePath)) {
    reportError(`${bundlePath} contains development code: ${source}`);
  }

  if (!hermescName) {
    console.warn(`${bytecodePath}: skipped, no hermesc exists for ${host}`);
    continue;
  }
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${formatFileSize(bytecodePath)}`);
  if (statSync(bytecodePath).size > MAX_BYTECODE_BYTES) {
    reportError(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
