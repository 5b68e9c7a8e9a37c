import type { Language } from '@paband/core/messages/translation';
import { Platform } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'bold';

export const TEXT_VARIANTS = {
  caption: { size: 12, weight: 'regular' },
  body: { size: 14, weight: 'regular' },
  label: { size: 15, weight: 'medium' },
  heading: { size: 16, weight: 'bold' },
  button: { size: 18, weight: 'medium' },
  title: { size: 22, weight: 'bold' },
  welcome: { size: 25, weight: 'bold' },
  display: { size: 40, weight: 'bold' },
} satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface Typography {
  fonts: Record<FontWeight, string>;
  /** Naskh letters are small for their size, and their dots reach far above and below the line. */
  extraSize: number;
  leading: number;
}

function family(language: Language, face: string): string {
  // A browser picks a face letter by letter. A phone takes one name, then its own fonts.
  if (Platform.OS === 'web') return `NotoSans-${face}, NotoNaskhArabic-${face}, sans-serif`;
  return language === 'ur' ? `NotoNaskhArabic-${face}` : `NotoSans-${face}`;
}

export function typographyFor(language: Language): Typography {
  return {
    fonts: {
      regular: family(language, 'Regular'),
      medium: family(language, 'Medium'),
      bold: family(language, 'Bold'),
    },
    extraSize: language === 'ur' ? 1 : 0,
    leading: language === 'ur' ? 1.7 : 1.4,
  };
}

const MOST_ADDED_POINTS = 16;

/** At the largest setting body text doubles. Titles gain no more than it does, and so still fit. */
export function mostGrowthOf(variant: TextVariant): number {
  return 1 + MOST_ADDED_POINTS / TEXT_VARIANTS[variant].size;
}
