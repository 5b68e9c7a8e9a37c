import { makeScratchFolder } from './scratch';
import type { WithFormData } from './types';

export const withFormData: WithFormData = async (parts, send) => {
  const folder = await makeScratchFolder();
  try {
    const form = new FormData();
    for (const [index, [field, value]] of parts.entries()) {
      if (typeof value === 'string') {
        form.append(field, value);
        continue;
      }
      const uri = await folder.write(String(index), value.bytes);
      // React Native's FormData takes a file's URI where a browser's takes a Blob.
      form.append(field, { uri, name: field, type: value.mediaType } as unknown as Blob);
    }
    return await send(form);
  } finally {
    await folder.remove();
  }
};
