// Writes src/assets/licenses.json from the source maps of `npm run bundle`.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { OTHER_COMPONENTS } from './licenses/otherComponents.mjs';

const SOURCE_MAP_PATHS = [
  'build/ios/index.bundle.map',
  'build/android/index.bundle.map',
];
const OUTPUT_PATH = 'src/assets/licenses.json';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
// Excludes the wrapped lines of a licence that begin with "copyright notice".
const COPYRIGHT_LINE_PATTERN = /^ *Copyright\b(?! [Nn]otice| Holder| \[).*$/gm;
const TITLE_LINE_PATTERN = /^[# (]*(?:The )?(?:MIT|ISC) Licen[sc]e.*$/gim;
const APACHE_APPENDIX_PATTERN = /(?<=END OF TERMS AND CONDITIONS).*/s;

const readText = filePath => readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));

/** Direct dependencies are included because their native code is linked even if unused. */
function listPackageDirectories() {
  const missingPath = SOURCE_MAP_PATHS.find(mapPath => !existsSync(mapPath));
  if (missingPath) {
    throw new Error(`${missingPath} is missing; run "npm run bundle" first`);
  }
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(
    mapPath => readJson(mapPath).sources,
  ).flatMap(
    source =>
      PACKAGE_DIRECTORY_PATTERN.exec(source.replaceAll(path.sep, '/')) ?? [],
  );
  const directDirectories = Object.keys(
    readJson('package.json').dependencies,
  ).map(name => `node_modules/${name}`);
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

/** The manifest's author, else a source file's header, for a package without a licence file. */
function findFallbackNotice({ author }, directory) {
  if (author) {
    return `Copyright ${(author.name ?? author).replace(/ [<(].*/, '')}`;
  }
  const headerNotices = readdirSync(directory, { recursive: true })
    .filter(fileName => /\.(js|ts)$/.test(fileName))
    .sort()
    .flatMap(
      fileName =>
        /Copyright .*/.exec(readText(path.join(directory, fileName))) ?? [],
    );
  return headerNotices[0] ?? '';
}

function readPackage(directory) {
  const manifest = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(name =>
    /^licen[sc]e/i.test(name),
  );
  return {
    name: manifest.name,
    license: manifest.license.replace('MIT/X11', 'MIT'),
    ...(fileName
      ? { licensePath: path.join(directory, fileName) }
      : { notice: findFallbackNotice(manifest, directory) }),
  };
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function unwrapParagraphs(text) {
  return text
    .replace(/^-{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Separates the copyright notice from the terms, which many components share. */
function readLicense({ license, licensePath, notice }) {
  const text = readText(licensePath ?? `scripts/licenses/${license}.txt`);
  const copyrightLines = text.match(COPYRIGHT_LINE_PATTERN) ?? [];
  return {
    notice: notice ?? copyrightLines.map(line => line.trim()).join('\n'),
    terms: unwrapParagraphs(
      text
        .replace(COPYRIGHT_LINE_PATTERN, '')
        .replace(TITLE_LINE_PATTERN, '')
        .replace(APACHE_APPENDIX_PATTERN, ''),
    ),
  };
}

const getWordsKey = text => text.toLowerCase().replace(/https?|\W/g, '');

function buildLicenseData(sourceComponents) {
  const texts = [];
  const components = sourceComponents.map(component => {
    const { notice, terms } = readLicense(component);
    const existingIndex = texts.findIndex(
      text => getWordsKey(text) === getWordsKey(terms),
    );
    const textIndex =
      existingIndex >= 0 ? existingIndex : texts.push(terms) - 1;
    return {
      name: component.name,
      license: component.license,
      notice,
      textIndex,
    };
  });
  return { components, texts };
}

const packages = listPackageDirectories().map(readPackage);
const componentsByName = new Map(
  [...packages, ...OTHER_COMPONENTS].map(component => [
    component.name,
    component,
  ]),
);
const licenseData = buildLicenseData(
  [...componentsByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseData, null, 2)}\n`);
