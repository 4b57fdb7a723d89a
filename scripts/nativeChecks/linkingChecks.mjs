import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  listFiles,
  listLinkedLibraries,
  readJson,
  runNodeScript,
} from './projectFiles.mjs';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function listNativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
}

export function checkAutolinking() {
  const libraries = listLinkedLibraries();
  for (const name of listNativeDependencies()) {
    const library = libraries.find(candidate => candidate.name === name);
    for (const platform of ['ios', 'android']) {
      assert.ok(
        library?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
}

export function checkCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    const args = ['--path=.', '--targetPlatform=all'];
    runNodeScript(CODEGEN_SCRIPT, [...args, `--outputPath=${outputDirectory}`]);
    const headerPaths = listFiles(outputDirectory, /\.h$/);

    for (const name of listNativeDependencies()) {
      const { codegenConfig } = readJson(`node_modules/${name}/package.json`);
      assert.ok(
        !codegenConfig ||
          headerPaths.some(header => header.includes(codegenConfig.name)),
        `Codegen generated no header for ${name}`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
