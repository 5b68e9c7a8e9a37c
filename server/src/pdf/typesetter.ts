import { readFile } from 'node:fs/promises';
import { memoize, sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { fontFile, type Weight } from './fonts';
import { visualRuns, type Run } from './runs';
import { openUrduFont, type UrduFont } from './urdu-font';

const SMALLEST_SCALE = 0.6;

export interface LineStyle {
  /** The left edge of the space that the line may fill. */
  x: number;
  /** The baseline. Urdu reaches about 2 sizes above it and 0.6 below. */
  y: number;
  width: number;
  size: number;
  align?: 'left' | 'center' | 'right';
  weight?: Weight;
  color?: string;
}

const SHARE_OF_SPARE_WIDTH = { left: 0, center: 0.5, right: 1 };

/** A run that is ready to draw. Its width is for a size of 1. */
interface ShapedRun {
  width: number;
  draw(x: number, y: number, size: number): void;
}

// Parsing a font takes far longer than drawing a page, so all documents share the result.
const latinFontIn = memoize(async (file: string) => {
  const { create } = await import('fontkit');
  // pdfkit takes an opened font, which its types do not say yet.
  return create(await readFile(file)) as unknown as PDFKit.Mixins.PDFFontSource;
});
const urduFontIn = memoize(openUrduFont);

type UrduFonts = Record<'nastaliq' | 'naskh', UrduFont>;

async function urduFonts(assetsDir: string, weight: Weight): Promise<UrduFonts> {
  return {
    nastaliq: await urduFontIn(fontFile(assetsDir, 'noto-nastaliq-urdu', weight)),
    naskh: await urduFontIn(fontFile(assetsDir, 'noto-naskh-arabic', weight)),
  };
}

/** Draws lines that mix Urdu and Latin text. Latin stays searchable; Urdu becomes outlines. */
export class Typesetter {
  readonly #glyphForms = new Map<string, PDFKit.PDFKitReference>();
  /** Keyed by weight and text. Labels repeat on every page, and Nastaliq shaping is slow. */
  readonly #lineCache = new LRUCache<string, ShapedRun[]>({ max: 200 });

  private constructor(
    readonly doc: PDFKit.PDFDocument,
    private readonly urdu: Record<Weight, UrduFonts>,
  ) {}

  static async open(doc: PDFKit.PDFDocument, assetsDir: string): Promise<Typesetter> {
    doc.registerFont('regular', await latinFontIn(fontFile(assetsDir, 'noto-sans', 'regular')));
    doc.registerFont('bold', await latinFontIn(fontFile(assetsDir, 'noto-sans', 'bold')));
    return new Typesetter(doc, {
      regular: await urduFonts(assetsDir, 'regular'),
      bold: await urduFonts(assetsDir, 'bold'),
    });
  }

  /** Text that is too wide is made smaller, and at last cut short with an ellipsis. */
  line(text: string, style: LineStyle): void {
    const { align = 'left', weight = 'regular', color = 'black' } = style;
    const shapedRuns = this.#truncateLine(
      text,
      weight,
      style.width / (style.size * SMALLEST_SCALE),
    );
    const width = sumBy(shapedRuns, shapedRun => shapedRun.width);
    const size = Math.min(style.size, style.width / width);
    let x = style.x + (style.width - width * size) * SHARE_OF_SPARE_WIDTH[align];
    this.doc.fillColor(color);
    for (const shapedRun of shapedRuns) {
      shapedRun.draw(x, style.y, size);
      x += shapedRun.width * size;
    }
  }

  #truncateLine(text: string, weight: Weight, maxWidth: number): ShapedRun[] {
    const shapedRuns = this.#shapeLine(text, weight);
    const width = sumBy(shapedRuns, shapedRun => shapedRun.width);
    if (width <= maxWidth || text === '…') return shapedRuns;
    const characters = [...text];
    const prefixLength = Math.max(0, Math.floor((characters.length * maxWidth) / width) - 1);
    return this.#truncateLine(
      `${characters.slice(0, prefixLength).join('').trimEnd()}…`,
      weight,
      maxWidth,
    );
  }

  #shapeLine(text: string, weight: Weight): ShapedRun[] {
    const key = `${weight} ${text}`;
    const shapedRuns =
      this.#lineCache.get(key) ??
      visualRuns(text).map(run =>
        run.script === 'urdu'
          ? this.#shapeUrduRun(run, weight)
          : this.#shapeLatinRun(run.text, weight),
      );
    this.#lineCache.set(key, shapedRuns);
    return shapedRuns;
  }

  #shapeLatinRun(text: string, weight: Weight): ShapedRun {
    const { doc } = this;
    return {
      width: doc.font(weight, 1).widthOfString(text),
      draw(x, y, size) {
        doc.font(weight, size).text(text, x, y, { baseline: 'alphabetic', lineBreak: false });
      },
    };
  }

  #shapeUrduRun(run: Run, weight: Weight): ShapedRun {
    const { nastaliq, naskh } = this.urdu[weight];
    // Nastaliq lacks some letters of Sindhi names.
    const font = nastaliq.covers(run.text) ? nastaliq : naskh;
    const { unitsPerEm } = font;
    const { glyphs, width } = font.shape(run);
    return {
      width: width / unitsPerEm,
      draw: (x, y, size) => {
        const stamps = glyphs.map(
          glyph => `q 1 0 0 1 ${glyph.x} ${glyph.y} cm /${this.#formOf(font, glyph.id)} Do Q`,
        );
        const scale = size / unitsPerEm;
        this.doc.save().transform(scale, 0, 0, -scale, x, y);
        this.doc.addContent(stamps.join('\n')).restore();
      },
    };
  }

  /** Each outline is stored once, however many pages show it. */
  #formOf(font: UrduFont, glyphId: number): string {
    const name = `${font.name}-${glyphId}`;
    let form = this.#glyphForms.get(name);
    if (!form) {
      const reach = 8 * font.unitsPerEm;
      form = this.doc.ref({
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [-reach, -reach, reach, reach],
      });
      form.end(`${font.outline(glyphId)}\n`);
      this.#glyphForms.set(name, form);
    }
    Object.assign(this.doc.page.xobjects, { [name]: form });
    return name;
  }
}
