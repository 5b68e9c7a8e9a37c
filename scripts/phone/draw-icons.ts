import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { appFolder } from './folders';

interface Picture {
  /** The sides of the picture and of the logo centred in it, in points. */
  side: number;
  logoSide: number;
  ground?: 'square' | 'disc';
}

const logo = path.join(appFolder, 'src/assets/logo.svg');
const androidResources = path.join(appFolder, 'android/app/src/main/res');
const iosAssets = path.join(appFolder, 'ios/Paband/Images.xcassets');

const GROUNDS = { square: '<rect width="2" height="2"/>', disc: '<circle cx="1" cy="1" r="1"/>' };
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_LOGO_SIDE = 144;

// Android may crop an adaptive icon to a circle of 66 points, and the splash to one of 192.
const ANDROID_PICTURES: [kind: string, name: string, picture: Picture][] = [
  ['mipmap', 'ic_launcher', { side: 48, logoSide: 36, ground: 'disc' }],
  ['mipmap', 'ic_launcher_foreground', { side: 108, logoSide: 60 }],
  ['drawable', 'ic_notification', { side: 24, logoSide: 24 }],
  ['drawable', 'bootsplash_logo', { side: 288, logoSide: SPLASH_LOGO_SIDE }],
];

async function draw(file: string, { side, logoSide, ground }: Picture, scale = 1): Promise<void> {
  const pixels = side * scale;
  const shape = ground ? GROUNDS[ground] : '';
  const canvas = `<svg width="${pixels}" height="${pixels}" viewBox="0 0 2 2">${shape}</svg>`;
  const mark = await sharp(logo)
    .resize(logoSide * scale)
    .toBuffer();
  const picture = sharp(Buffer.from(canvas)).composite([{ input: mark }]);

  await mkdir(path.dirname(file), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (ground === 'square' ? picture.removeAlpha() : picture).toFile(file);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [kind, name, picture] of ANDROID_PICTURES) {
    await draw(path.join(androidResources, `${kind}-${density}`, `${name}.png`), picture, scale);
  }
}

// Xcode derives every other size of the icon from this one.
await draw(path.join(iosAssets, 'AppIcon.appiconset/icon.png'), {
  side: 1024,
  logoSide: 820,
  ground: 'square',
});

for (const scale of [1, 2, 3]) {
  const file = path.join(iosAssets, `BootSplashLogo.imageset/logo@${scale}x.png`);
  await draw(file, { side: SPLASH_LOGO_SIDE, logoSide: SPLASH_LOGO_SIDE }, scale);
}
