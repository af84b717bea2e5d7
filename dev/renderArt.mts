import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

// Renders the committed bitmaps from their SVG sources.
const COVERS_DIRECTORY = 'src/assets/covers';
const SHARE_COVERS_DIRECTORY = 'server/assets/covers';
const IOS_ASSETS_DIRECTORY = 'ios/Tadasa/Images.xcassets';
const ICON_PATH = 'src/assets/app-icon.svg';
/** Welcome shows a cover 420 points high, at three pixels a point. */
const COVER_HEIGHT_PIXELS = 1260;
/** The size that link previews expect. */
const SHARE_COVER_PIXELS = { width: 1200, height: 630 };
const IOS_ICON_PIXELS = 1024;
const LAUNCH_LOGO_PIXELS = 360;
/** For Android 7. Later versions draw the adaptive icon from vectors. */
const ANDROID_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

for (const fileName of await readdir(COVERS_DIRECTORY)) {
  if (!fileName.endsWith('.svg')) continue;
  const sourcePath = `${COVERS_DIRECTORY}/${fileName}`;
  await sharp(sourcePath)
    .resize({ height: COVER_HEIGHT_PIXELS })
    .webp({ quality: 92, smartSubsample: true })
    .toFile(sourcePath.replace(/svg$/, 'webp'));
  await sharp(sourcePath)
    .resize(SHARE_COVER_PIXELS)
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(`${SHARE_COVERS_DIRECTORY}/${fileName.replace(/svg$/, 'jpg')}`);
}

// The App Store refuses an icon with an alpha channel. Xcode derives every smaller size.
await sharp(ICON_PATH)
  .resize(IOS_ICON_PIXELS)
  .removeAlpha()
  .toFile(`${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
await sharp('src/assets/logo-mark.svg')
  .resize(LAUNCH_LOGO_PIXELS)
  .toFile(`${IOS_ASSETS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo.png`);

for (const [density, sizePixels] of Object.entries(ANDROID_ICON_PIXELS)) {
  await sharp(ICON_PATH)
    .resize(sizePixels)
    .toFile(`android/app/src/main/res/mipmap-${density}/ic_launcher.png`);
}
