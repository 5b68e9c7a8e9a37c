import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { SvgPathCommand } from 'harfbuzzjs';
import type { Run } from './runs';

/** Lengths are in the font's own units, with y pointing up. */
export interface UrduFont {
  name: string;
  unitsPerEm: number;
  covers(text: string): boolean;
  shape(run: Run): { glyphs: { id: number; x: number; y: number }[]; width: number };
  /** The PDF operators that fill a glyph. */
  outline(glyphId: number): string;
}

const OPERATORS: Record<string, string> = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };

/** PDF has only cubic curves. */
function asCubic(start: number[], [controlX, controlY, ...end]: number[]): number[] {
  const handle = ([x, y]: number[]): number[] => [
    (x! + 2 * controlX!) / 3,
    (y! + 2 * controlY!) / 3,
  ];
  return [...handle(start), ...handle(end), ...end];
}

function fillOperators(commands: SvgPathCommand[]): string {
  const steps = commands.map(({ type, values }, i) => {
    const points = type === 'Q' ? asCubic(commands[i - 1]!.values.slice(-2), values) : values;
    return [...points.map(Math.round), OPERATORS[type]].join(' ');
  });
  return steps.length > 0 ? `${steps.join('\n')}\nf` : '';
}

/** pdfkit's own shaper neither mirrors brackets nor keeps Urdu digits in order. */
export async function openUrduFont(file: string): Promise<UrduFont> {
  const hb = await import('harfbuzzjs');
  const face = new hb.Face(new hb.Blob(await readFile(file)));
  const font = new hb.Font(face);
  const buffer = new hb.Buffer();
  const letters = new Set(face.collectUnicodes());
  return {
    name: path.parse(file).name,
    unitsPerEm: face.upem,
    covers: text => [...text].every(letter => letters.has(letter.codePointAt(0)!)),
    outline: glyphId => fillOperators(font.glyphToJson(glyphId)),
    shape({ text, rightToLeft }) {
      buffer.reset();
      buffer.addText(text);
      buffer.setDirection(rightToLeft ? hb.Direction.RTL : hb.Direction.LTR);
      buffer.setScript('Arab');
      buffer.setLanguage('ur');
      hb.shape(font, buffer);
      const positions = buffer.getGlyphPositions();
      let width = 0;
      const glyphs = buffer.getGlyphInfos().map(({ codepoint: id }, i) => {
        const { xAdvance, xOffset, yOffset } = positions[i]!;
        const glyph = { id, x: width + xOffset, y: yOffset };
        width += xAdvance;
        return glyph;
      });
      return { glyphs, width };
    },
  };
}
