import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCES,
  assertFileExists,
  FONT_DIRECTORY,
  listElements,
  listFiles,
  listLinkedLibraries,
  listMatches,
} from './projectFiles.mjs';

const MANIFEST_PATH = `${ANDROID_SOURCES}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_SOURCES}/res`;
// AppCompat provides the resources whose names start with abc_.
const RESOURCE_REFERENCE_PATTERN = /@([a-z]+\/(?!abc_)[\w.]+)/g;

function listAndroidNames(manifestPath, tagName) {
  return listElements(manifestPath, tagName).map(element =>
    element.getAttribute('android:name'),
  );
}

/** Returns each resource that the file defines, as type/name. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const [resources] = listElements(filePath, 'resources');
  return Array.from(resources.children).map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

export function checkAndroidResources() {
  const resources = listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
    listDefinedResources,
  );
  for (const xmlPath of listFiles(ANDROID_SOURCES, /\.xml$/)) {
    for (const reference of listMatches(xmlPath, RESOURCE_REFERENCE_PATTERN)) {
      assert.ok(
        resources.includes(reference),
        `${xmlPath} references missing @${reference}`,
      );
    }
  }

  const adapterPath = 'src/Native/notifications.js';
  for (const iconName of listMatches(adapterPath, /smallIcon: '(\w+)'/g)) {
    assert.ok(
      resources.includes(`drawable/${iconName}`),
      `${adapterPath} references missing @drawable/${iconName}`,
    );
  }
}

export function checkManifestClasses() {
  for (const tagName of ['application', 'activity']) {
    for (const name of listAndroidNames(MANIFEST_PATH, tagName)) {
      const classPath = `java/app/meterdeck${name.replaceAll('.', '/')}.kt`;
      assertFileExists(`${ANDROID_SOURCES}/${classPath}`, MANIFEST_PATH);
    }
  }
}

/** A library upgrade must not add a permission to the app unnoticed. */
export function checkLibraryPermissions() {
  const listedPermissions = listAndroidNames(MANIFEST_PATH, 'uses-permission');
  const manifestPaths = listLinkedLibraries().flatMap(({ root }) =>
    listFiles(`${root}/android/src/main`, /AndroidManifest\w*\.xml$/),
  );
  for (const libraryPath of manifestPaths) {
    for (const permission of listAndroidNames(libraryPath, 'uses-permission')) {
      assert.ok(
        listedPermissions.includes(permission),
        `${libraryPath} adds ${permission}; declare or remove it in ${MANIFEST_PATH}`,
      );
    }
  }
}

export function checkAndroidFonts() {
  for (const fileName of readdirSync(FONT_DIRECTORY)) {
    const sourcePath = `${FONT_DIRECTORY}/${fileName}`;
    const copyPath = `${ANDROID_SOURCES}/assets/fonts/${fileName}`;
    assert.ok(
      readFileSync(copyPath).equals(readFileSync(sourcePath)),
      `${copyPath} differs from ${sourcePath}`,
    );
  }
}
