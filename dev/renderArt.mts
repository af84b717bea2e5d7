import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

// Renders the bitmaps that are committed beside their SVG sources.
const COVERS_DIRECTORY = 'src/assets/covers';
const IOS_ICON_PATH = 'ios/Tadasa/Images.xcassets/AppIcon.appiconset/AppIcon.png';
/** Welcome shows a cover 420 points high, at three pixels a point. */
const COVER_HEIGHT_PIXELS = 1260;
const IOS_ICON_PIXELS = 1024;

for (const fileName of await readdir(COVERS_DIRECTORY)) {
  if (!fileName.endsWith('.svg')) continue;
  const sourcePath = `${COVERS_DIRECTORY}/${fileName}`;
  await sharp(sourcePath)
    .resize({ height: COVER_HEIGHT_PIXELS })
    .webp({ quality: 92, smartSubsample: true })
    .toFile(sourcePath.replace(/svg$/, 'webp'));
}

// The App Store refuses an icon with an alpha channel. Xcode derives every smaller size.
await sharp('src/assets/app-icon.svg').resize(IOS_ICON_PIXELS).removeAlpha().toFile(IOS_ICON_PATH);
