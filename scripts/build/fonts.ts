import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { FONT_FAMILIES, FONT_WEIGHTS, fontFolder } from '../../server/src/pdf/fonts';

/** Copies the fonts of the PDFs, and their licences, into `outDir`. */
export async function copyFonts(outDir: string): Promise<void> {
  const folder = fontFolder(outDir);
  await mkdir(folder, { recursive: true });
  for (const [family, prefix] of Object.entries(FONT_FAMILIES)) {
    const source = path.dirname(
      createRequire(import.meta.url).resolve(`@expo-google-fonts/${family}/package.json`),
    );
    for (const weight of Object.values(FONT_WEIGHTS)) {
      const file = `${prefix}_${weight}.ttf`;
      await copyFile(path.join(source, weight, file), path.join(folder, file));
    }
    await copyFile(path.join(source, 'LICENSE_FONT'), path.join(folder, `LICENSE-${family}`));
  }
}
