import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { inUrduOrder } from '../../i18n/mixed-script';
import { systemLook } from '../../services/preferences/system-look';
import type { ColorName } from '../../themes/colors';
import {
  type FontWeight,
  mostGrowthOf,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../themes/typography';

type Alignment = 'start' | 'center' | 'end';

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: Alignment;
  maxFontSizeMultiplier?: number;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

function sideOf(align: Alignment, rtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  // Phones mirror left and right themselves. A browser would align each text by its own script.
  const mirrored = rtl && Platform.OS === 'web';
  return (align === 'start') === mirrored ? 'right' : 'left';
}

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align = 'start',
  heading,
  maxFontSizeMultiplier = mostGrowthOf(variant),
  style,
  children,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const zoom = Math.min(systemLook.textZoom, maxFontSizeMultiplier);
  const fontSize = (TEXT_VARIANTS[variant].size + theme.extraSize) * zoom;
  const look: TextStyle = {
    color: theme.colors[color],
    flexShrink: 1,
    fontFamily: theme.fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * theme.leading),
    minWidth: 0,
    textAlign: sideOf(align, theme.rtl),
  };
  const semantics = heading && ({ role: 'heading', 'aria-level': heading } as const);
  return (
    <NativeText
      {...semantics}
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[look, style]}
    >
      {theme.rtl && typeof children === 'string' ? inUrduOrder(children) : children}
    </NativeText>
  );
}
