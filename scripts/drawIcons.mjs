// Draws the PNG app icons and the iOS launch image with ImageMagick: `node scripts/drawIcons.mjs`.
// Android 8 and later use the same check mark as a vector, in res/drawable/ic_launcher_foreground.xml.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const BRAND_COLOR = '#085CA7';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Aislemark/Images.xcassets';
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_IMAGE_SIZE_PT = 192;

// Shapes on a 1024 px canvas.
const CHECK_MARK = 'polygon 240,528 320,448 432,560 704,288 784,368 432,720';
const SQUARE = 'rectangle 0,0 1024,1024';
const ROUNDED_SQUARE = 'roundrectangle 42,42 981,981 240,240';
const CIRCLE = 'circle 512,512 512,42';

function drawIcon(outputPath, sizePx, backgroundShape) {
  const background = backgroundShape
    ? `fill '${BRAND_COLOR}' ${backgroundShape}`
    : '';
  // The App Store refuses an icon that has an alpha channel.
  const format = backgroundShape === SQUARE ? 'PNG24' : 'PNG32';
  execFileSync('convert', [
    ...['-size', '1024x1024', 'xc:none'],
    ...['-draw', `${background} fill white ${CHECK_MARK}`],
    ...['-resize', `${sizePx}x${sizePx}`, '-strip'],
    `${format}:${outputPath}`,
  ]);
}

function readImageSet(name) {
  const directory = `${IOS_ASSETS}/${name}`;
  const { images } = JSON.parse(readFileSync(`${directory}/Contents.json`));
  return images.map(({ filename, scale, size }) => ({
    outputPath: `${directory}/${filename}`,
    scale: parseFloat(scale),
    sizePt: parseFloat(size),
  }));
}

for (const [density, sizePx] of Object.entries(ANDROID_ICON_SIZES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  drawIcon(`${directory}/ic_launcher.png`, sizePx, ROUNDED_SQUARE);
  drawIcon(`${directory}/ic_launcher_round.png`, sizePx, CIRCLE);
}
for (const { outputPath, scale, sizePt } of readImageSet(
  'AppIcon.appiconset',
)) {
  drawIcon(outputPath, sizePt * scale, SQUARE);
}
for (const { outputPath, scale } of readImageSet('LaunchMark.imageset')) {
  drawIcon(outputPath, LAUNCH_IMAGE_SIZE_PT * scale, null);
}
