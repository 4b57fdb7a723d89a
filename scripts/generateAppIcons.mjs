// Renders every launcher, launch screen and notification icon from appIcon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import sharp from 'sharp';

const SOURCE_PATH = 'src/assets/appIcon.svg';
const IOS_ASSETS = 'ios/Meterdeck/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const ARTWORK_SIZE = 1024;
const LAUNCH_ICON_SIZE = 112;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// margin is the space added on each side of the artwork, in its own units.
const SQUARE = { layerIds: ['background', 'foreground'], margin: 0 };
const ROUNDED = { ...SQUARE, cornerRadius: 230 };
const CIRCLE = { ...SQUARE, cornerRadius: ARTWORK_SIZE / 2 };
const LEGACY_MARGIN = 48;
// An adaptive icon shows the central 72 dp of a 108 dp canvas.
const ADAPTIVE_MARGIN = ARTWORK_SIZE / 4;

const ANDROID_ICONS = [
  { name: 'ic_launcher', sizeDp: 48, ...ROUNDED, margin: LEGACY_MARGIN },
  { name: 'ic_launcher_round', sizeDp: 48, ...CIRCLE, margin: LEGACY_MARGIN },
  ...['background', 'foreground', 'monochrome'].map(layerId => ({
    name: `ic_launcher_${layerId}`,
    sizeDp: 108,
    layerIds: [layerId],
    margin: ADAPTIVE_MARGIN,
  })),
  {
    name: 'ic_notification',
    type: 'drawable',
    sizeDp: 24,
    layerIds: ['monochrome'],
    margin: -160,
  },
  {
    name: 'launch_icon',
    type: 'drawable',
    sizeDp: LAUNCH_ICON_SIZE,
    ...ROUNDED,
  },
];

const source = new DOMParser().parseFromString(
  await readFile(SOURCE_PATH, 'utf8'),
  'image/svg+xml',
);

function renderIcon(sizePx, { layerIds, margin, cornerRadius = 0 }) {
  const canvasSize = ARTWORK_SIZE + 2 * margin;
  const clipPath = cornerRadius > 0 ? 'url(#outline)' : 'none';
  const layers = layerIds.map(layerId => source.getElementById(layerId));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${canvasSize} ${canvasSize}">
      ${source.getElementsByTagName('defs')[0]}
      <clipPath id="outline">
        <rect width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}" rx="${cornerRadius}"/>
      </clipPath>
      <g clip-path="${clipPath}">${layers.join('')}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(outputPath, image) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

// App Store Connect rejects an icon that has an alpha channel.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  renderIcon(ARTWORK_SIZE, SQUARE).removeAlpha(),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    renderIcon(LAUNCH_ICON_SIZE * scale, ROUNDED),
  );
}

await writePng('android/playStoreIcon.png', renderIcon(512, SQUARE));
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { name, type = 'mipmap', sizeDp, ...style } of ANDROID_ICONS) {
    await writePng(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      renderIcon(sizeDp * scale, style),
    );
  }
}
