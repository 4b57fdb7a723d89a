// Builds each platform's release bundle and Hermes bytecode under build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|scripts)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;
const MAX_BYTECODE_BYTES = 4_500_000;

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  const args = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, args, { stdio: ['ignore', 'ignore', 2] });
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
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

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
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
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeBytes = statSync(bytecodePath).size;
  const bytecodeSize = formatMegabytes(bytecodeBytes);
  console.log(`${platform}: bundle ${bundleSize}, bytecode ${bytecodeSize}`);

  for (const source of findForbiddenSources(bundlePath)) {
    reportError(`${bundlePath} contains development code: ${source}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    reportError(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
