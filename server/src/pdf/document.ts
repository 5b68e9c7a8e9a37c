import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Download } from '../http/route';
import type { Typesetter } from './typesetter';

export interface PdfPlan<Content> {
  /** Names the file: ours, never a user's text. */
  name: string;
  size: 'A4' | 'A5';
  /** What each page shows. */
  pages: Iterable<Content> | AsyncIterable<Content>;
  drawPage(page: Typesetter, content: Content): void | Promise<void>;
}

/** A PDF that is made only as fast as it is read. Other requests run between its pages. */
export async function pdfDownload<Content>(
  assetsDir: string,
  plan: PdfPlan<Content>,
): Promise<Download & { content: Readable }> {
  // Loaded on first use, because most days nobody prints.
  const { default: PdfDocument } = await import('pdfkit');
  const { Typesetter } = await import('./typesetter');
  const doc = new PdfDocument({
    size: plan.size,
    margin: 0,
    autoFirstPage: false,
    info: { Title: plan.name, Creator: 'Paband' },
  });
  const typesetter = await Typesetter.open(doc, assetsDir);

  async function* bytes(): AsyncGenerator<Buffer | string> {
    for await (const content of plan.pages) {
      doc.addPage();
      await plan.drawPage(typesetter, content);
      const written = doc.read() as Buffer | null;
      if (written) yield written;
      await nextTurn();
    }
    doc.end();
    yield* doc;
  }
  return {
    content: Readable.from(bytes(), { objectMode: false }),
    mediaType: 'application/pdf',
    fileName: `${plan.name}.pdf`,
  };
}
