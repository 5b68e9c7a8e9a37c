import { IMPORTABLE_TYPES, UNKNOWN_TYPE } from './media-types';
import { toBlob } from './to-blob';
import type { Files } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

export const files: Files = {
  save(name, file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(toBlob(file));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
    return Promise.resolve();
  },

  async pickSpreadsheet() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ['.csv', '.xlsx', ...IMPORTABLE_TYPES].join();
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const picked = input.files?.[0];
    if (!picked) return null;
    return { bytes: new Uint8Array(await picked.arrayBuffer()), mediaType: UNKNOWN_TYPE };
  },
};
