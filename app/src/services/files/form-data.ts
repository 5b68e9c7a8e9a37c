import { imageSource } from './image-source';
import type { ToFormData } from './types';

export const toFormData: ToFormData = parts => {
  const form = new FormData();
  for (const [name, value] of parts) {
    if (typeof value === 'string') form.append(name, value);
    else {
      // React Native takes a URI where a browser takes a Blob. A full phone could write no file.
      const file = { ...imageSource(value), name, type: value.mediaType };
      form.append(name, file as unknown as Blob);
    }
  }
  return form;
};
