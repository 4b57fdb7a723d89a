import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {
  assertFileExists,
  FONT_DIRECTORY,
  IOS_SOURCES,
  listElements,
  listFiles,
  readJson,
  readText,
  XCODE_PROJECT,
} from './projectFiles.mjs';

const PBXPROJ_PATH = `${XCODE_PROJECT}/project.pbxproj`;
const ASSET_CATALOG = `${IOS_SOURCES}/Images.xcassets`;
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-icons/fonts';
const USAGE_DESCRIPTION_KEYS = [
  'NSLocalNetworkUsageDescription',
  // App Store Connect requires it because react-native-blob-util links Photos.
  'NSPhotoLibraryUsageDescription',
];

function readPlist(fileName) {
  return plist.parse(readText(`${IOS_SOURCES}/${fileName}`));
}

function readProjectObjects() {
  return xcode.project(PBXPROJ_PATH).parseSync().hash.project.objects;
}

// The parser stores each comment as a string entry beside its object.
function listObjects(section) {
  return Object.values(section).filter(value => typeof value === 'object');
}

// Paths are relative to ios/, because no group outside Pods has its own path.
function getFilePath(fileReference) {
  return path.join('ios', fileReference.path.replaceAll('"', ''));
}

function listBuildPhasePaths(objects, phaseType) {
  const [phase] = listObjects(objects[phaseType]);
  return phase.files.flatMap(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    const variants = objects.PBXVariantGroup[fileRef]?.children;
    const fileIds = variants?.map(variant => variant.value) ?? [fileRef];
    return fileIds.map(id => getFilePath(objects.PBXFileReference[id]));
  });
}

export function checkXcodeFileReferences() {
  const references = listObjects(readProjectObjects().PBXFileReference).filter(
    // CocoaPods generates the .xcconfig files.
    file => file.sourceTree === '"<group>"' && !file.path.includes('.xcconfig'),
  );
  for (const reference of references) {
    assertFileExists(getFilePath(reference), PBXPROJ_PATH);
  }
}

export function checkXcodeBuildPhases() {
  const objects = readProjectObjects();
  const expectedPathsByPhase = {
    PBXSourcesBuildPhase: listFiles(IOS_SOURCES, /\.(swift|m)$/),
    PBXResourcesBuildPhase: [
      ...listFiles(IOS_SOURCES, /\.(xcassets|storyboard|xcprivacy|strings)$/),
      ...listFiles(FONT_DIRECTORY, /\.ttf$/),
    ],
  };
  for (const [phase, expectedPaths] of Object.entries(expectedPathsByPhase)) {
    const actualPaths = listBuildPhasePaths(objects, phase);
    for (const filePath of expectedPaths) {
      assert.ok(actualPaths.includes(filePath), `${phase} omits ${filePath}`);
    }
  }
}

export function checkInfoPlist() {
  const info = readPlist('Info.plist');
  // Any other key here makes iOS ignore NSAllowsArbitraryLoads.
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: true,
  });
  const fontNames = [FONT_DIRECTORY, ICON_FONT_DIRECTORY].flatMap(directory =>
    readdirSync(directory),
  );
  assert.deepEqual(new Set(info.UIAppFonts), new Set(fontNames));
}

export function checkUsageDescriptions() {
  const info = readPlist('Info.plist');
  for (const key of USAGE_DESCRIPTION_KEYS) {
    assert.ok(info[key], `Info.plist omits ${key}`);
    for (const language of info.CFBundleLocalizations) {
      const stringsPath = `${IOS_SOURCES}/${language}.lproj/InfoPlist.strings`;
      assert.ok(
        readText(stringsPath).includes(`"${key}"`),
        `${stringsPath} omits ${key}`,
      );
    }
  }
}

export function checkSceneDelegate() {
  const { UISceneConfigurations } =
    readPlist('Info.plist').UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] =
    UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.split('.').at(-1);
  assertFileExists(
    `${IOS_SOURCES}/${className}.swift`,
    'UISceneDelegateClassName',
  );
}

export function checkPrivacyManifest() {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

export async function checkAssetCatalog() {
  for (const contentsPath of listFiles(ASSET_CATALOG, /Contents\.json$/)) {
    for (const { filename } of readJson(contentsPath).images ?? []) {
      assertFileExists(path.join(contentsPath, '..', filename), contentsPath);
    }
  }

  const storyboardPath = `${IOS_SOURCES}/LaunchScreen.storyboard`;
  const extensionByTag = { image: 'imageset', namedColor: 'colorset' };
  for (const [tagName, extension] of Object.entries(extensionByTag)) {
    for (const element of listElements(storyboardPath, tagName)) {
      const assetName = `${element.getAttribute('name')}.${extension}`;
      assertFileExists(`${ASSET_CATALOG}/${assetName}`, storyboardPath);
    }
  }

  const iconPath = `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`;
  const { hasAlpha } = await sharp(iconPath).metadata();
  assert.ok(!hasAlpha, `${iconPath} has an alpha channel`);
}
