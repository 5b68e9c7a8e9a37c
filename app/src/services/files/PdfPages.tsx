import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import Pdf from 'react-native-pdf';

import { makeScratchFolder } from './scratch';
import type { PdfPagesProps } from './types';

const FILL = { flex: 1, backgroundColor: 'transparent' };

export function PdfPages({ bytes, onError }: PdfPagesProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let shown = true;
    const making = makeScratchFolder();
    making
      .then(folder => folder.write('document.pdf', bytes))
      .then(
        written => shown && setUri(written),
        () => shown && fail(),
      );
    return () => {
      shown = false;
      making.then(folder => folder.remove()).catch(() => undefined);
    };
  }, [bytes]);

  if (!uri) return null;
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={FILL} />;
}
