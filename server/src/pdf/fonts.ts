import path from 'node:path';

/** What each family's file names start with. */
export const FONT_FAMILIES = {
  'noto-sans': 'NotoSans',
  'noto-nastaliq-urdu': 'NotoNastaliqUrdu',
  'noto-naskh-arabic': 'NotoNaskhArabic',
} as const;
export type Family = keyof typeof FONT_FAMILIES;

export const FONT_WEIGHTS = { regular: '400Regular', bold: '700Bold' } as const;
export type Weight = keyof typeof FONT_WEIGHTS;

export function fontFolder(assetsDir: string): string {
  return path.join(assetsDir, 'fonts');
}

export function fontFile(assetsDir: string, family: Family, weight: Weight): string {
  return path.join(fontFolder(assetsDir), `${FONT_FAMILIES[family]}_${FONT_WEIGHTS[weight]}.ttf`);
}
