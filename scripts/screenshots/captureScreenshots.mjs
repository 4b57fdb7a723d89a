import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { startPreviewSession } from '../previewSession.mjs';
import { capturePage } from './capturePage.mjs';
import { listVariants } from './variants.mjs';

const DEFINITIONS_URL = new URL('./definitions/', import.meta.url);
const OUTPUT_URL = new URL('../../build/screenshots/', import.meta.url);
const MAX_PAGE_COUNT = 4;

function reportFailure(name, error) {
  console.error(`FAILED ${name}\n${error.message}\n`);
  process.exitCode = 1;
}

async function loadDefinitions(fileName) {
  try {
    return (await import(new URL(fileName, DEFINITIONS_URL))).default;
  } catch (error) {
    reportFailure(fileName, error);
    return [];
  }
}

async function listCaptures(nameFilters, variantNames) {
  const fileNames = await readdir(DEFINITIONS_URL);
  const definitions = await Promise.all(fileNames.map(loadDefinitions));
  const matchesName = ({ name }) =>
    nameFilters.length === 0 || nameFilters.some(text => name.includes(text));

  return definitions
    .flat()
    .filter(matchesName)
    .flatMap(definition =>
      listVariants(definition)
        .filter(({ name }) => variantNames?.includes(name) ?? true)
        .map(variant => ({
          definition,
          variant,
          name: `${definition.name}.${variant.name}.png`,
        })),
    );
}

async function runCapture(session, { name, ...capture }) {
  try {
    const path = fileURLToPath(new URL(name, OUTPUT_URL));
    await capturePage(session, { ...capture, path });
    console.log(`build/screenshots/${name}`);
  } catch (error) {
    reportFailure(name, error);
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string' } },
});
const captures = await listCaptures(positionals, values.variant?.split(','));
if (captures.length === 0) {
  throw new Error('No definition matches the name and variant filters');
}

const session = await startPreviewSession();
const limit = pLimit(Math.min(MAX_PAGE_COUNT, availableParallelism()));
await limit.map(captures, capture => runCapture(session, capture));
await session.close();
