import { extractText } from 'unpdf';

/** Each page's Latin text, on one line. Urdu is drawn as outlines, so it is not among it. */
export async function pdfPages(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
}
