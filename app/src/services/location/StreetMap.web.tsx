import type { ReactElement } from 'react';

import type { StreetMapProps } from './types';

// The web console talks to our own server and to nothing else.
export function StreetMap({ fallback }: StreetMapProps): ReactElement {
  return fallback;
}
