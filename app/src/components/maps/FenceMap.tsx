import { memo, type ReactElement } from 'react';

import { useOnline } from '../../hooks/useOnline';
import { StreetMap } from '../../services/location/StreetMap';
import type { FencePictureProps } from '../../services/location/types';
import { FenceDrawing } from './FenceDrawing';

interface Props extends FencePictureProps {
  /** Whether the company's admin has agreed that Google sees the area viewed. */
  mapEnabled: boolean;
}

export const FenceMap = memo(function FenceMap({ mapEnabled, ...mapProps }: Props): ReactElement {
  const online = useOnline();
  const drawing = <FenceDrawing {...mapProps} />;
  return mapEnabled && online ? <StreetMap {...mapProps} fallback={drawing} /> : drawing;
});
