import { badgeHash } from '@paband/core/attendance/badges';
import qrcode from 'qrcode';
import { decodeQr } from '../../../src/services/scanner/decode-qr';

const FRAME = { width: 240, height: 220, bytesPerRow: 256 };
const [MODULE, MARGIN] = [5, 48];

function frameOf(text: string) {
  const { modules } = qrcode.create(text);
  const inCode = (index: number) => index >= 0 && index < modules.size;
  const pixels = new Uint8Array(FRAME.bytesPerRow * FRAME.height).map((_, pixel) => {
    const row = Math.floor((Math.floor(pixel / FRAME.bytesPerRow) - MARGIN) / MODULE);
    const column = Math.floor(((pixel % FRAME.bytesPerRow) - MARGIN) / MODULE);
    return inCode(row) && inCode(column) && modules.get(row, column) ? 30 : 220;
  });
  return { ...FRAME, pixels: pixels.buffer };
}

test('every badge that is held still and square is read, some only at a second look', () => {
  const looksNeeded = Array.from({ length: 100 }, (_, seed) => {
    const token = `PB${badgeHash(String(seed)).slice(0, 32).toUpperCase()}`;
    const frame = frameOf(token);
    return [1, 2, 3, 4, 5, 6].find(() => decodeQr(frame) === token);
  });
  expect(looksNeeded).not.toContain(undefined);
  expect(looksNeeded).toContain(2);
});
