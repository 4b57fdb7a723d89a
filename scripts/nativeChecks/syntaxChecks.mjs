import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import {
  ANDROID_SOURCES,
  IOS_SOURCES,
  listFiles,
  readText,
  readXml,
  XCODE_PROJECT,
} from './projectFiles.mjs';

registerDynamicLanguage({ kotlin, swift });

// The parser recovers with an ERROR node, or by inserting an empty token.
function findInvalidNode(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function assertValidSyntax(language, filePaths) {
  for (const filePath of filePaths) {
    const node = findInvalidNode(parse(language, readText(filePath)).root());
    if (node) {
      assert.fail(`${filePath}:${node.range().start.line + 1}: syntax error`);
    }
  }
}

export function checkSwiftSyntax() {
  assertValidSyntax('swift', listFiles(IOS_SOURCES, /\.swift$/));
}

export function checkKotlinSyntax() {
  assertValidSyntax('kotlin', listFiles(ANDROID_SOURCES, /\.kt$/));
}

export function checkXmlSyntax() {
  const filePaths = [
    ...listFiles(ANDROID_SOURCES, /\.xml$/),
    ...listFiles(IOS_SOURCES, /\.(plist|xcprivacy|storyboard)$/),
    ...listFiles(XCODE_PROJECT, /\.xcscheme$/),
  ];
  filePaths.forEach(readXml);
}
