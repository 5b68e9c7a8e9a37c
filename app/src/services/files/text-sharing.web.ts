import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  way: isSecureContext ? 'copy' : null,
  passOn: text => navigator.clipboard.writeText(text),
};
