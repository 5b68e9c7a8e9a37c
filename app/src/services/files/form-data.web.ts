import { toBlob } from './to-blob';
import type { WithFormData } from './types';

export const withFormData: WithFormData = (parts, send) => {
  const form = new FormData();
  for (const [field, value] of parts) {
    if (typeof value === 'string') form.append(field, value);
    else form.append(field, toBlob(value), field);
  }
  return send(form);
};
