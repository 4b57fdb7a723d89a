// Writes src/assets/providerLogos.json: monochrome SVG text by provider id.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const OUTPUT_URL = new URL('../src/assets/providerLogos.json', import.meta.url);

// An icon is named after its provider id, without hyphens.
const PROVIDER_IDS = [
  'claude',
  'cursor',
  'deepseek',
  'doubao',
  'gemini',
  'github-copilot',
  'grok',
  'groq',
  'kimi',
  'kiro',
  'midjourney',
  'minimax',
  'mistral',
  'openai',
  'opencode',
  'perplexity',
  'qwen',
  'stepfun',
  'xiaomi-mimo',
  'zai',
  'zhipu',
];

function readLogo(providerId) {
  const iconName = providerId.replaceAll('-', '');
  const iconPath = require.resolve(
    `@lobehub/icons-static-svg/icons/${iconName}.svg`,
  );
  return readFileSync(iconPath, 'utf8')
    .replace(/<title>.*?<\/title>/, '')
    .replace(/ (?:style|width|height|xmlns)="[^"]*"/g, '')
    .trim();
}

const logos = Object.fromEntries(PROVIDER_IDS.map(id => [id, readLogo(id)]));
writeFileSync(OUTPUT_URL, `${JSON.stringify(logos, null, 2)}\n`);
