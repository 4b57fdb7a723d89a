import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ANDROID_SOURCES = 'android/app/src/main';
export const IOS_SOURCES = 'ios/Meterdeck';
export const XCODE_PROJECT = 'ios/Meterdeck.xcodeproj';
export const FONT_DIRECTORY = 'src/assets/fonts';

/** Lists the files under directory whose path matches pattern. */
export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(filePath), 'text/xml');
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`);
  }
}

export function listElements(xmlPath, tagName) {
  return Array.from(readXml(xmlPath).getElementsByTagName(tagName));
}

/** Returns the first capture group of each match of pattern in the file. */
export function listMatches(filePath, pattern) {
  return Array.from(readText(filePath).matchAll(pattern), match => match[1]);
}

export function assertFileExists(filePath, referrer) {
  assert.ok(existsSync(filePath), `${referrer} references missing ${filePath}`);
}

export function runNodeScript(scriptPath, args) {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns {name, root, platforms} for each autolinked library. */
export function listLinkedLibraries() {
  const output = runNodeScript('node_modules/react-native/cli.js', ['config']);
  return Object.values(JSON.parse(output).dependencies);
}
