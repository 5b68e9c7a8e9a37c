import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { toBlob } from './to-blob';
import type { PdfPagesProps } from './types';

const FILL = { flex: 1, border: 0 };

export function PdfPages({ bytes, title, onError }: PdfPagesProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    // Chrome on Android has no viewer, and would download the file unasked.
    if (!navigator.pdfViewerEnabled) return fail();
    const url = URL.createObjectURL(toBlob({ bytes, mediaType: 'application/pdf' }));
    frame.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [bytes]);

  return <iframe ref={frame} title={title} style={FILL} />;
}
