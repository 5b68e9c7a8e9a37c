import { toBlob } from './to-blob';
import type { ToFormData } from './types';

export const toFormData: ToFormData = parts => {
  const form = new FormData();
  for (const [field, value] of parts) {
    if (typeof value === 'string') form.append(field, value);
    else form.append(field, toBlob(value), field);
  }
  return form;
};
