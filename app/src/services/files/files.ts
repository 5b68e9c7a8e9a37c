import { copyFile, pickFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { IMPORTABLE_TYPES, UNKNOWN_TYPE } from './media-types';
import { makeScratchFolder } from './scratch';
import type { Files } from './types';

export const files: Files = {
  async save(name, { bytes, mediaType }) {
    // Not removed here: the receiving app may read it after the sheet has closed.
    const folder = await makeScratchFolder();
    const url = await folder.write(name.replace(/[\\/:*?"<>|#%]/g, '-'), bytes);
    await Share.open({ url, type: mediaType, failOnCancel: false });
  },

  async pickSpreadsheet() {
    const [picked] = await pickFile({ mimeTypes: IMPORTABLE_TYPES });
    if (!picked) return null;
    const folder = await makeScratchFolder();
    try {
      // iOS answers with a bookmark, which copyFile understands and readFile does not.
      await copyFile(picked, `${folder.path}/picked`);
      return { bytes: await folder.read('picked'), mediaType: UNKNOWN_TYPE };
    } finally {
      await folder.remove();
    }
  },
};
